import { createExpoModule } from './expo-module';

/** A reserved name. Requests for it are answered by the test or by the server on loopback. */
export const API_URL = 'https://vitrine.example';

export const constantsModule = createExpoModule('ExponentConstants', {
  executionEnvironment: 'bare',
  manifest: { name: 'Vitrine', scheme: 'vitrine', version: '1.0.0', extra: { apiUrl: API_URL } },
});
