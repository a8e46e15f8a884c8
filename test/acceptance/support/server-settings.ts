import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '../../../dev/server/postgres';

interface ServerSettings {
  port: number;
  url: string;
  databaseName: string;
  databaseUrl: string;
}

/** The Playwright configuration chooses BROWSER_TEST_PORT, and its child processes inherit it. */
export function getServerSettings(): ServerSettings {
  const port = Number(process.env.BROWSER_TEST_PORT);
  const databaseName = `pcos_browser_test_${port}`;
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    databaseName,
  );
  return { port, url: `http://localhost:${port}`, databaseName, databaseUrl };
}
