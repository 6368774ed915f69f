import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const DATABASE_URL = 'postgresql://vitrine@localhost/vitrine';

test('only DATABASE_URL is required', () => {
  expect(parseSettings({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    upstreamUrl: 'https://{host}',
    appLinkPrefix: 'vitrine://',
    corsOrigins: [],
    trustedProxies: [],
  });
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/vitrine'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'vitrine.test'],
  ['PUBLIC_URL', 'https://vitrine.test/api'],
  ['UPSTREAM_URL', 'https://proxy.test'],
  ['UPSTREAM_URL', 'http://{host}'],
  ['TRUSTED_PROXIES', 'true'],
  ['CORS_ORIGINS', '*'],
  ['LOG_LEVEL', 'loud'],
  ['APP_LINK_PREFIX', 'https://vitrine.test'],
  ['IOS_APP_ID', 'app.vitrine.mobile'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%j is refused by name', (name, value) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

test('an error does not repeat the database password', () => {
  expect(() => parseSettings({ DATABASE_URL: 'mysql://user:secret@host' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});

test('spaces, case and trailing slashes are tolerated', () => {
  const settings = parseSettings({
    DATABASE_URL,
    PORT: ' 8080 ',
    LOG_LEVEL: 'WARN',
    PUBLIC_URL: 'https://Vitrine.test/',
    CORS_ORIGINS: 'http://localhost:8081/ , https://web.test,',
  });
  expect(settings).toMatchObject({
    port: 8080,
    logLevel: 'warn',
    publicUrl: 'https://vitrine.test',
    corsOrigins: ['http://localhost:8081', 'https://web.test'],
  });
});
