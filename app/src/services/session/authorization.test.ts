import { expect, test } from 'vitest';

import { parseCallback } from '@/services/session/authorization';

const FRAGMENT = '#access_token=access&id_token=id&expires_in=600&state=expected';

test.each(['/opt_in', '/en-us/opt_in', '/vi-vn/opt_in/'])('reads the tokens at %s', (path) => {
  expect(parseCallback(`https://playvalorant.com${path}${FRAGMENT}`, 'expected')).toEqual({
    kind: 'granted',
    tokens: { accessToken: 'access', idToken: 'id', lifetimeSeconds: 600 },
  });
});

test.each([
  'https://playvalorant.com.example/opt_in',
  'https://playvalorant.com@other.example/opt_in',
  'http://playvalorant.com/opt_in',
  'https://playvalorant.com/news/opt_in',
  'about:blank',
  'not a URL',
])('does not take %s for the callback', (address) => {
  expect(parseCallback(address + FRAGMENT, 'expected')).toEqual({ kind: 'notCallback' });
});

test('refuses a callback with another state', () => {
  expect(parseCallback(`https://playvalorant.com/opt_in${FRAGMENT}`, 'other')).toEqual({
    kind: 'refused',
  });
});

test('refuses a callback with an error', () => {
  expect(
    parseCallback('https://playvalorant.com/opt_in#error=access_denied&state=expected', 'expected'),
  ).toEqual({ kind: 'refused' });
});
