import {
  addDays,
  createEntryTime,
  MAX_MUTATIONS_PER_REQUEST,
  mutationSchema,
  type CalendarDate,
  type Entitlement,
  type Profile,
  type Session,
} from '@pcos/core';
import { createSession } from '../../../apps/mobile/src/api/auth-api';
import { createHttpClient, type HttpClient } from '../../../apps/mobile/src/api/http-client';
import { postSync } from '../../../apps/mobile/src/api/sync-api';
import { chunk } from 'es-toolkit';
import { Client, type QueryResultRow } from 'pg';
import { buildProfile } from '../../factories';
import { listSeededRecords, type RecordSeed } from '../../record-seed';
import { getServerSettings } from './server-settings';

export interface TestAccount {
  /** Typed into the development sign-in. */
  accountName: string;
  session: Session;
  /** Calls the API as this user, as another phone would. */
  httpClient: HttpClient;
}

export interface AccountOptions {
  /** `null` is a user who has not finished Onboarding. */
  profile?: Partial<Profile> | null;
  records?: RecordSeed;
  entitlement?: Pick<Entitlement, 'kind' | 'source'>;
}

/** Returns the date `dayCount` days before today, in the browser's default zone, UTC. */
export function getPastDate(dayCount: number): CalendarDate {
  return addDays(createEntryTime(Date.now(), 0).localDate, -dayCount);
}

export async function queryDatabase(
  sql: string,
  values: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client(getServerSettings().databaseUrl);
  await client.connect();
  const result = await client.query<QueryResultRow>(sql, values).finally(() => client.end());
  return result.rows;
}

/** Signs in through the API. A demo account's name gives that account with its history. */
export async function signInAccount(accountName: string): Promise<TestAccount> {
  const options = { apiUrl: getServerSettings().url, fetch };
  const credential = { provider: 'google', idToken: `fake:${accountName}` } as const;
  const { session } = await createSession(createHttpClient(options), credential);
  return {
    accountName,
    session,
    httpClient: createHttpClient({ ...options, token: session.token }),
  };
}

export async function pushRecords(account: TestAccount, records: RecordSeed): Promise<void> {
  const mutations = listSeededRecords(records).map((record) =>
    mutationSchema.parse({ ...record, mutationId: crypto.randomUUID(), editedAt: Date.now() }),
  );
  for (const batch of chunk(mutations, MAX_MUTATIONS_PER_REQUEST)) {
    const { outcomes } = await postSync(account.httpClient, { cursor: 0, mutations: batch });
    const rejected = outcomes.find((outcome) => outcome.status !== 'applied');
    if (rejected) throw new Error(`A seeded record was not applied: ${JSON.stringify(rejected)}`);
  }
}

export async function createAccount(options: AccountOptions = {}): Promise<TestAccount> {
  const { profile = {}, records, entitlement } = options;
  const account = await signInAccount(crypto.randomUUID());
  const { userId } = account.session;
  const profiles = profile ? [buildProfile({ ...profile, id: userId })] : [];
  await pushRecords(account, { profile: profiles, ...records });
  if (entitlement) {
    await queryDatabase(
      "insert into entitlements (user_id, kind, source, status) values ($1, $2, $3, 'active')",
      [userId, entitlement.kind, entitlement.source],
    );
  }
  return account;
}
