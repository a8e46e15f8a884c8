import { schema, type Database, type Identity } from '@pcos/server';
import { generateHealthSamples } from './generate-health-samples';
import { generateHistory } from './generate-history';
import { generatePath } from './generate-path';
import { insertHistory } from './insert-history';

const TIME_UNTIL_RENEWAL_MS = 300 * 24 * 60 * 60 * 1000;

interface DemoPlan {
  dayCount: number;
  seed: number;
  premiumSource?: 'subscription' | 'legacy';
}

/** By `accountName` in demo-accounts.json. Every other name, "new" included, starts empty. */
const DEMO_PLANS = new Map<string, DemoPlan>([
  ['free', { dayCount: 183, seed: 1 }],
  ['premium', { dayCount: 730, seed: 2, premiumSource: 'subscription' }],
  ['legacy', { dayCount: 365, seed: 3, premiumSource: 'legacy' }],
  ['one-month', { dayCount: 31, seed: 4, premiumSource: 'subscription' }],
  ['ten-years', { dayCount: 3652, seed: 4, premiumSource: 'subscription' }],
]);

/** Creates the demo account of `identity` with its history, unless it exists or is not a demo. */
export async function seedDemoAccount(
  database: Database,
  identity: Identity,
  now: number,
): Promise<void> {
  const plan = DEMO_PLANS.get(identity.subject);
  if (!plan) return;

  await database.runTransaction(async (executor) => {
    const [user] = await executor
      .insert(schema.users)
      .values({ ...identity, createdAt: now })
      .onConflictDoNothing()
      .returning({ userId: schema.users.id });
    if (!user) return;

    const history = generateHistory({ ...plan, ...user, now });
    const path = plan.premiumSource === 'subscription' ? await generatePath(history, now) : {};
    const healthSamples = plan.premiumSource ? generateHealthSamples(history, now, plan.seed) : [];
    await insertHistory(executor, { ...history, ...path, healthSamples }, now);
    if (!plan.premiumSource) return;
    const willRenew = plan.premiumSource === 'subscription';
    await executor.insert(schema.entitlements).values({
      ...user,
      kind: 'premium',
      source: plan.premiumSource,
      status: 'active',
      expiresAt: willRenew ? now + TIME_UNTIL_RENEWAL_MS : null,
      willRenew,
      hasHadTrial: willRenew,
    });
  });
}
