import { sql } from 'kysely';

import { throwDatabaseUnavailable } from '../db/database-error';
import type { RoutePlugin } from './route-plugin';

export const healthRoutes: RoutePlugin = async (server, { database }) => {
  server.get('/health', async () => {
    await sql`select 1`.execute(database).catch(throwDatabaseUnavailable);
    return { status: 'ok' };
  });
};
