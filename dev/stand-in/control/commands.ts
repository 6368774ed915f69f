import { DAY_MS, MINUTE_MS, toIsoTime } from '@vitrine/core';
import { z } from 'zod';

import { getSkinByName } from '../catalog/skin-lookup';
import { FAULT_NAMES, RIOT_ROUTE_NAMES, ROUTE_NAMES } from '../faults';
import { getPeriod } from '../rotations';
import { StandInState } from '../state';
import { defineCommand } from './command';
import { playerCommands } from './player-commands';
import { getOffers, storeCommands } from './store-commands';

const MAX_ADVANCE_MS = 36_500 * DAY_MS;

const routesSchema = z
  .enum(ROUTE_NAMES)
  .optional()
  .transform((route) => (route ? [route] : RIOT_ROUTE_NAMES));

const clockCommands = {
  getTime: defineCommand({}, ({ clock }) => toIsoTime(clock.now())),
  nextDay: defineCommand({}, ({ clock }) =>
    clock.set(getPeriod('daily', clock.now()).endTime + 2 * MINUTE_MS),
  ),
  advanceClock: defineCommand(
    { durationMs: z.number().nonnegative().max(MAX_ADVANCE_MS) },
    ({ clock }, { durationMs }) => clock.advance(durationMs),
  ),
  setClock: defineCommand({ time: z.iso.datetime({ offset: true }) }, ({ clock }, { time }) =>
    clock.set(Date.parse(time)),
  ),
};

const faultCommands = {
  injectFault: defineCommand(
    { fault: z.enum(FAULT_NAMES), route: routesSchema, times: z.int().positive().optional() },
    ({ state }, { fault, route: routes, times = Infinity }) => {
      state.faults.unshift({ name: fault, routes, remainingCount: times });
    },
  ),
  delayResponses: defineCommand(
    { delayMs: z.int32().nonnegative(), route: routesSchema },
    ({ state }, { delayMs, route: routes }) => {
      for (const route of routes) state.delaysMs.set(route, delayMs);
    },
  ),
  setCatalogHostUp: defineCommand({ isUp: z.boolean() }, ({ state }, { isUp }) => {
    state.faults = state.faults.filter(({ routes }) => !routes.includes('catalog'));
    if (!isUp)
      state.faults.push({ name: 'connectionReset', routes: ['catalog'], remainingCount: Infinity });
  }),
  clearFaults: defineCommand({}, ({ state }) => {
    state.faults = [];
    state.delaysMs.clear();
  }),
  countCalls: defineCommand({ route: routesSchema }, ({ state }, { route: routes }) =>
    routes.reduce((sum, route) => sum + (state.callCounts.get(route) ?? 0), 0),
  ),
};

function defineSkinCommand(run: (state: StandInState, skinId: string) => void) {
  return defineCommand({ skin: z.string() }, ({ state, dataset }, { skin }) => {
    run(state, getSkinByName(dataset.catalog, skin).uuid);
  });
}

const catalogCommands = {
  changeGameVersion: defineCommand({}, ({ state }) => {
    state.gameVersionIncrement += 1;
  }),
  hideSkin: defineSkinCommand((state, skinId) => state.hiddenSkinIds.add(skinId)),
  damageSkin: defineSkinCommand((state, skinId) => state.damagedSkinIds.add(skinId)),
  publishSkin: defineSkinCommand((state, skinId) => {
    state.hiddenSkinIds.delete(skinId);
    state.damagedSkinIds.delete(skinId);
  }),
};

export const commands = {
  ...clockCommands,
  ...storeCommands,
  ...playerCommands,
  ...faultCommands,
  ...catalogCommands,
  getOffers,
  expireShareLinks: defineCommand({}, (context) => context.expireShareLinks()),
  reset: defineCommand({}, (context) => {
    context.state = new StandInState(context.dataset.unreleasedSkinIds);
    context.clock.reset();
  }),
};
export type Commands = typeof commands;

/** The commands whose effect the server's storefront cache would hide. */
export const STOREFRONT_COMMAND_NAMES = [
  ...Object.keys(storeCommands),
  'expireTokens',
  'endSession',
  'injectFault',
  'delayResponses',
];
