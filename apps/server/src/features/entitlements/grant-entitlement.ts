import type { Entitlement } from '@pcos/core';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { entitlements } from '../../database/schema';
import { runUserTransaction } from '../records';

export const grantNameSchema = z.enum(['legacy', 'lifetime', 'path']);
type GrantName = z.infer<typeof grantNameSchema>;

const GRANTS: Record<GrantName, Pick<Entitlement, 'kind' | 'source'>> = {
  legacy: { kind: 'premium', source: 'legacy' },
  lifetime: { kind: 'lifetime', source: 'lifetime' },
  path: { kind: 'path', source: 'legacy' },
};

/** Gives access with no end date. Throws a MissingUserError when there is no user `userId`. */
export async function grantEntitlement(
  database: Database,
  userId: string,
  grantName: GrantName,
): Promise<void> {
  const state = { status: 'active', expiresAt: null, willRenew: false } as const;
  await runUserTransaction(database, userId, ({ executor }) =>
    executor
      .insert(entitlements)
      .values({ userId, ...GRANTS[grantName], ...state })
      .onConflictDoUpdate({
        target: [entitlements.userId, entitlements.kind, entitlements.source],
        set: state,
      }),
  );
}
