import { REQUEST_TIMEOUT_MS } from '@/services/api-client';

import { handleHttpRequest } from '../test/native/fakes/http';
import { riotAuthClient } from './riot-auth-client';

test('sends only the given cookies and follows no redirect', async () => {
  handleHttpRequest.mockResolvedValue({ status: 303 });
  await riotAuthClient.sendRequest('/authorize?nonce=1', 'ssid=a');
  expect(handleHttpRequest).toHaveBeenCalledWith({
    method: 'GET',
    url: 'https://auth.riotgames.com/authorize?nonce=1',
    headers: { Cookie: 'ssid=a' },
    body: null,
    credentials: 'omit',
    redirect: 'manual',
  });
});

test('returns the redirect and every Set-Cookie header', async () => {
  const location = 'https://playvalorant.com/opt_in#access_token=a';
  handleHttpRequest.mockResolvedValue({
    status: 303,
    headers: [
      ['Location', location],
      ['Set-Cookie', 'ssid=b; HttpOnly'],
      ['Set-Cookie', 'clid=c'],
    ],
  });
  await expect(riotAuthClient.sendRequest('/authorize', 'ssid=a')).resolves.toEqual({
    status: 303,
    location,
    setCookie: 'ssid=b; HttpOnly, clid=c',
  });
});

test('rejects after the timeout', async () => {
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
  handleHttpRequest.mockImplementation(() => new Promise(() => timeout.abort()));
  const response = riotAuthClient.sendRequest('/authorize', 'ssid=a');
  await expect(response).rejects.toThrow('canceled');
  expect(AbortSignal.timeout).toHaveBeenCalledWith(REQUEST_TIMEOUT_MS);
});
