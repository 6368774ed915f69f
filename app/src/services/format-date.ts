import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// `parseISO` reads a store date as local midnight, so it prints unchanged in every time zone.

export const formatLongDate = (date: string) => format(parseISO(date), 'EEEE d MMMM');

export const formatShortDate = (date: string) => format(parseISO(date), 'd MMM');

export const formatMonth = (date: string, isAbbreviated: boolean) =>
  format(parseISO(date), isAbbreviated ? 'MMM yyyy' : 'MMMM yyyy');

export const formatLocalTime = (time: number | string) => format(time, 'HH:mm');

export const formatLocalDateTime = (time: number | string) => format(time, 'd MMM, HH:mm');
