import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://pcos:pcos@localhost:5432/pcos_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const { host } = new URL(databaseUrl);
  const reason = cause instanceof DatabaseError ? ` (${cause.message})` : '';
  return new Error(
    `Cannot connect to PostgreSQL at ${host}${reason}. Start it, or set DATABASE_URL to a ` +
      `server whose role may create databases. The default is ${DEFAULT_DATABASE_URL}`,
  );
}

/** Resolves with `null` when the server is reachable but has no such database. */
async function connectClient(databaseUrl: string): Promise<Client | null> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE) return null;
    throw createConnectionError(databaseUrl, error);
  }
}

/** Connects to the server of `databaseUrl` from outside that database, to create or drop it. */
export async function withMaintenanceClient<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME));
  if (!client) throw new Error(`PostgreSQL has no database "${MAINTENANCE_DATABASE_NAME}"`);
  return callback(client).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  if (client) return client.end();
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withMaintenanceClient(databaseUrl, (maintenanceClient) =>
    maintenanceClient.query(`create database ${escapeIdentifier(databaseName)}`),
  );
}
