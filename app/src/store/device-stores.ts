import {
  alertSettingsSchema,
  amountSchema,
  DEFAULT_ALERT_SETTINGS,
  wishlistEntrySchema,
} from '@vitrine/core';
import { z } from 'zod';

import { accountDocument } from '@/store/account';
import type { DocumentStorage } from '@/store/document-storage';
import { defineList, defineValue, type DocumentType } from '@/store/document-type';
import { createPersistedStore } from '@/store/persisted-store';

const typedBalanceSchema = z.object({ premium: amountSchema, upgrade: amountSchema });

const scheduledNotificationSchema = z.object({
  id: z.string(),
  deliverAt: z.number(),
  expiresAt: z.number(),
});
export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;

/** The data that belongs to the device, whoever is signed in. */
export function createDeviceStores(documents: DocumentStorage) {
  const createStore = <Value>(key: string, type: DocumentType<Value>) =>
    createPersistedStore(documents, key, type);
  return {
    account: createStore('account', accountDocument),
    hasConsented: createStore('consent', defineValue(z.boolean(), false)),
    wishlist: createStore('wishlist', defineList(wishlistEntrySchema)),
    recentSkinIds: createStore('recent-skins', defineList(z.string())),
    alertSettings: createStore(
      'alert-settings',
      defineValue(alertSettingsSchema, DEFAULT_ALERT_SETTINGS),
    ),
    currency: createStore('currency', defineValue(z.string().nullable(), null)),
    typedBalance: createStore(
      'typed-balance',
      defineValue(typedBalanceSchema, { premium: 0, upgrade: 0 }),
    ),
    clockOffsetMs: createStore('clock-offset', defineValue(z.number(), 0)),
    scheduledNotifications: createStore('notifications', defineList(scheduledNotificationSchema)),
  };
}
export type DeviceStores = ReturnType<typeof createDeviceStores>;
