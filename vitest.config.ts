import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{app,core,dev,e2e,server}/**/*.test.ts'],
    // Files named *.native.test.ts run under jest-expo's ios and android presets.
    exclude: ['**/node_modules/**', '**/*.native.test.ts'],
    setupFiles: ['core/test/seed-properties.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
