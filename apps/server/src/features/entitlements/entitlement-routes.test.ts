import { expect, it } from 'vitest';
import { buildEntitlement } from '../../../../../test/factories';
import {
  SERVER_START_TIME,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
} from '../../../../../test/server';
import { fetchEntitlements } from '../../../../../test/server/test-store';
import { entitlements } from '../../database/schema';

const testDatabase = setUpTestDatabase();

async function setUpMember(overrides: Partial<typeof entitlements.$inferInsert>) {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const row = { ...buildEntitlement(), userId: user.userId, ...overrides };
  await server.database.executor.insert(entitlements).values(row);
  return { server, user };
}

it.each([
  { expiresAt: SERVER_START_TIME + 1, status: 'active' },
  { expiresAt: SERVER_START_TIME, status: 'expired' },
  { expiresAt: null, status: 'active' },
])('reports an entitlement that expires at $expiresAt as $status', async (expected) => {
  const { user } = await setUpMember({ expiresAt: expected.expiresAt });

  expect(await fetchEntitlements(user)).toMatchObject({ entitlements: [expected] });
});

it('offers no trial to an account that has had one', async () => {
  const { user } = await setUpMember({ status: 'expired', hasHadTrial: true });

  expect(await fetchEntitlements(user)).toMatchObject({ isTrialEligible: false });
});

it("shows an unrelated user none of a member's entitlements", async () => {
  const { server } = await setUpMember({ hasHadTrial: true });

  const response = await fetchEntitlements(await signInTestUser(server));

  expect(response).toEqual({ entitlements: [], isTrialEligible: true });
});
