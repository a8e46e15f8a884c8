import type { Entitlement, Profile, RecordPayloads, RecordType } from '@pcos/core';
import { CACHED_ENTITLEMENTS } from '@pcos/mobile/src/account/entitlements';
import { createSessionStore } from '@pcos/mobile/src/account/session-store';
import { AppProviders } from '@pcos/mobile/src/app-providers';
import type { Services } from '@pcos/mobile/src/services/services';
import { openLocalDatabase, type LocalDatabase } from '@pcos/mobile/src/storage/local-database';
import { writeLocalValue } from '@pcos/mobile/src/storage/local-values';
import { listRecords } from '@pcos/mobile/src/storage/record-queries';
import { upsertRecordRows } from '@pcos/mobile/src/storage/record-rows';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { buildProfile } from '../factories';
import { listSeededRecords, type RecordSeed } from '../record-seed';
import { createFakeServices } from './fake-services';

const ROUTE_DIRECTORY = 'apps/mobile/src/app';

export interface AppOptions {
  /** The route to open. */
  url?: string;
  /** `null` is a user who has not finished Onboarding. */
  profile?: Partial<Profile> | null;
  /** Already synced. */
  records?: RecordSeed;
  entitlements?: Entitlement[];
  services?: Partial<Services>;
  /** Stores further state before the app starts. */
  prepareDatabase?: (database: LocalDatabase) => Promise<unknown>;
}

export interface RenderedApp {
  services: Services;
  userId: string;
  database: LocalDatabase;
  listStoredRecords: <Type extends RecordType>(type: Type) => Promise<RecordPayloads[Type][]>;
}

/** Launches the real app tree on whatever `services` has stored. A second call is a restart. */
export function launchApp(services: Services, url = '/'): void {
  const sessionStore = createSessionStore(services);
  void sessionStore.getState().restoreSession();
  renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} sessionStore={sessionStore}>
        {children}
      </AppProviders>
    ),
  });
}

async function storeSession(services: Services, userId: string): Promise<void> {
  const store = createSessionStore(services);
  const session = { token: 'test-token', userId, authProvider: 'google' } as const;
  await store.getState().restoreSession();
  await store.getState().startSession({ session, profile: null });
  await store.getState().account?.close();
}

/** Launches the app for a signed-in user. */
export async function renderApp(options: AppOptions = {}): Promise<RenderedApp> {
  const { url, profile = {}, records, entitlements = [] } = options;
  const services = createFakeServices(options.services);
  const userId = crypto.randomUUID();
  await storeSession(services, userId);

  const database = await openLocalDatabase(await services.databaseFiles.open(userId));
  const profiles = profile ? [buildProfile({ ...profile, id: userId })] : [];
  const rows = listSeededRecords({ ...records, profile: profiles });
  await database.write(async (transaction) => {
    await upsertRecordRows(
      transaction,
      rows.map((row) => ({ ...row, editedAt: 0, version: 1 })),
    );
    await writeLocalValue(transaction, CACHED_ENTITLEMENTS, {
      entitlements,
      isTrialEligible: true,
    });
  });
  await options.prepareDatabase?.(database);

  launchApp(services, url);
  return {
    services,
    userId,
    database,
    listStoredRecords: (type) => database.read((queryable) => listRecords(queryable, type)),
  };
}

/** Waits for the control with this accessible name, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeIntoField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
