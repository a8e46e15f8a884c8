import { accountDetailsSchema, type AccountDetails } from '@pcos/core';
import { asc, eq } from 'drizzle-orm';
import { createMissingUserError } from '../../database/deleted-accounts';
import { storeTransactions, users } from '../../database/schema';
import { ERROR_RESPONSES, type App } from '../../http/app';
import { getCaller, type AccountDependencies } from '../accounts';
import type { UserScope } from '../records';

const ACCOUNT_DETAILS_SCHEMA = {
  summary: "Read the account's identity and purchases, for an export",
  response: { 200: accountDetailsSchema, ...ERROR_RESPONSES },
};

async function readAccountDetails({ executor, userId }: UserScope): Promise<AccountDetails> {
  const { authProvider, subject, createdAt, lastVersion } = users;
  const [user] = await executor
    .select({ authProvider, subject, createdAt, lastVersion })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw await createMissingUserError(executor, userId);
  const purchases = await executor
    .select()
    .from(storeTransactions)
    .where(eq(storeTransactions.userId, userId))
    .orderBy(asc(storeTransactions.purchasedAt));
  return { ...user, purchases };
}

export function registerAccountDetailsRoute(app: App, { database }: AccountDependencies): void {
  app.get('/v1/account', { schema: ACCOUNT_DETAILS_SCHEMA }, (request) =>
    readAccountDetails({ executor: database.executor, userId: getCaller(request).userId }),
  );
}
