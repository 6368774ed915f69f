export * from './alerts/alert';
export { default as COLORS } from './colors.json';
export * from './schemas/catalog';
export * from './schemas/error';
export * from './schemas/player';
export * from './schemas/share';
export * from './schemas/store';
export * from './store-day';
export * from './time';
