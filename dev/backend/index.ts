export { createTemporaryDatabase } from './database';
export { findChromium } from './find-chromium';
export { startBackend, type Backend, type BackendOptions } from './start-backend';
