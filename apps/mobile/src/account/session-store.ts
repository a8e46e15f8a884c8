import { sessionSchema, type Session, type SignInRequest, type SignInResponse } from '@pcos/core';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSession, revokeSession } from '../api/auth-api';
import { createHttpClient } from '../api/http-client';
import type { Services } from '../services/services';
import { getRecord } from '../storage/record-queries';
import { upsertRecordRows } from '../storage/record-rows';
import { eraseAccountFiles, openAccount, type Account, type AccountServices } from './open-account';

const SESSION_KEY = 'session';
/** Outlives a suspended session, so that the next sign-in can recover its account. */
const RECOVERY_SEED_KEY = 'recoverySeed';
const INSTALL_MARKER_KEY = 'hasLaunched';

type SessionServices = AccountServices &
  Pick<Services, 'secureStorage' | 'plainStorage' | 'notifications'>;

export interface SessionState {
  status: 'restoring' | 'ready' | 'failed';
  account: Account | null;
  restoreSession: () => Promise<void>;
  /** Erases a stored session and its files, which failed to open, and returns to Sign-in. */
  discardSession: () => Promise<void>;
  signIn: (credential: SignInRequest) => Promise<void>;
  startSession: (response: SignInResponse) => Promise<void>;
  /** Returns to Sign-in and keeps this phone's data, outbox included, for the next sign-in. */
  suspendSession: () => Promise<void>;
  /** Revokes the session if the server is reachable, and erases this phone's data. */
  endSession: () => Promise<void>;
}

async function readStoredSession(services: SessionServices): Promise<Session | null> {
  const { secureStorage, plainStorage } = services;
  // The iOS keychain outlives an uninstall, and plain storage does not.
  if ((await plainStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await secureStorage.removeItem(SESSION_KEY);
    await plainStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

async function storeProfile(account: Account, { profile }: SignInResponse): Promise<void> {
  if (profile === null) return;
  await account.database.write(async (transaction) => {
    // A stored profile may have a pending edit.
    const storedProfile = await getRecord(transaction, 'profile', profile.recordId);
    if (storedProfile === null) await upsertRecordRows(transaction, [profile]);
  });
}

export function createSessionStore(services: SessionServices): StoreApi<SessionState> {
  return createStore<SessionState>((setState, getState) => ({
    status: 'restoring',
    account: null,

    async restoreSession() {
      try {
        const session = await readStoredSession(services);
        setState({ status: 'ready', account: session && (await openAccount(services, session)) });
      } catch {
        setState({ status: 'failed' });
      }
    },

    async discardSession() {
      const session = await readStoredSession(services).catch(() => null);
      await services.secureStorage.removeItem(SESSION_KEY);
      if (session) await eraseAccountFiles(services, session.userId);
      setState({ status: 'ready' });
    },

    async signIn(credential) {
      const { apiUrl, fetch, secureStorage } = services;
      const recoverySeed = (await secureStorage.getItem(RECOVERY_SEED_KEY)) ?? undefined;
      const request = { ...credential, recoverySeed };
      const response = await createSession(createHttpClient({ apiUrl, fetch }), request);
      if (response.recoverySeed) {
        await secureStorage.setItem(RECOVERY_SEED_KEY, response.recoverySeed);
      }
      await getState().startSession(response);
    },

    async startSession(response) {
      const account = await openAccount(services, response.session);
      await storeProfile(account, response);
      await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(response.session));
      setState({ account });
    },

    async suspendSession() {
      const { account } = getState();
      await services.secureStorage.removeItem(SESSION_KEY);
      setState({ account: null });
      services.notifications.scheduleReminders([]).catch(noop);
      await account?.close();
    },

    async endSession() {
      const { account, suspendSession } = getState();
      if (account === null) return;
      const { apiUrl, fetch } = services;
      const { token, userId } = account.session;
      revokeSession(createHttpClient({ apiUrl, fetch, token })).catch(noop);
      await suspendSession();
      await services.secureStorage.removeItem(RECOVERY_SEED_KEY);
      await eraseAccountFiles(services, userId);
    },
  }));
}
