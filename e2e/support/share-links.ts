import type { Backend } from '../../dev/backend';
import type { Login } from '../../dev/stand-in/players';
import { connectToServer } from './connect-to-server';

/** Shares a test login's store through the API. Resolves to the link's path. */
export async function createShareLink(
  { apiUrl, control }: Backend,
  login: Login,
  kind: 'daily' | 'discount',
) {
  const player = await connectToServer(apiUrl, control).signIn(login);
  const { body } = await player.shareStore(kind);
  // Throws for a refused share, whose body has no `url`.
  return new URL(body.url).pathname;
}
