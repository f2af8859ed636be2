import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** In the dev server's order: a later file overrides an earlier one. */
const ENV_FILE_PATHS = ['dev/server.env', '.env'];

/** The URL of `databaseName` on the PostgreSQL server that the dev server uses. */
export function getDatabaseUrl(databaseName: string): string {
  const variables = Object.assign(
    {},
    ...ENV_FILE_PATHS.filter(path => existsSync(path)).map(path =>
      parseEnv(readFileSync(path, 'utf8')),
    ),
    process.env,
  );
  const url = new URL(variables.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}
