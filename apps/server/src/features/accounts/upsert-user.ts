import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { v5 as deriveUuid } from 'uuid';
import type { Executor } from '../../database/database';
import { isAccountDeleted } from '../../database/deleted-accounts';
import { users } from '../../database/schema';
import type { AccountDependencies } from './account-dependencies';
import type { Identity } from './sign-in-providers';

type UserKeys = Pick<typeof users.$inferSelect, 'id' | 'recoverySeed'>;

/**
 * A phone stores its data under the user ID. Deriving the ID lets the same identity, and no other,
 * recreate an account that a database restore lost, and so resume that phone's data.
 */
function deriveUserKeys({ authProvider, subject }: Identity, recoverySeed: string): UserKeys {
  return { id: deriveUuid(`${authProvider}:${subject}`, recoverySeed), recoverySeed };
}

async function chooseUserKeys(
  executor: Executor,
  identity: Identity,
  recoverySeed: string | undefined,
): Promise<UserKeys> {
  if (recoverySeed !== undefined) {
    const keys = deriveUserKeys(identity, recoverySeed);
    if (!(await isAccountDeleted(executor, keys.id))) return keys;
  }
  return deriveUserKeys(identity, randomUUID());
}

/** Returns the keys of the user with `identity`, who is created if necessary. */
export async function upsertUser(
  { database: { executor }, clock }: AccountDependencies,
  identity: Identity,
  recoverySeed: string | undefined,
): Promise<UserKeys> {
  const keys = await chooseUserKeys(executor, identity, recoverySeed);
  const [user] = await executor
    .insert(users)
    .values({ ...keys, ...identity, createdAt: clock.getTime() })
    .onConflictDoUpdate({
      target: [users.authProvider, users.subject],
      set: { encryptedRefreshToken: sql`excluded.encrypted_refresh_token` },
    })
    .returning({ id: users.id, recoverySeed: users.recoverySeed });
  if (!user) throw new Error('Upserting the user returned no row');
  return user;
}
