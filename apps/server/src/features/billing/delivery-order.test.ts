import type { EntitlementsResponse } from '@pcos/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { StoreNotification } from '../../../../../dev/server/fake-store/sign-notification';
import { setUpTestDatabase, signInTestUser, type TestUser } from '../../../../../test/server';
import {
  buildRenewal,
  buildTransaction,
  getDayTime,
  setUpStore,
  TRIAL_FIELDS,
  type StoreSetup,
} from '../../../../../test/server/test-store';
import { readEntitlements } from '../entitlements';

const testDatabase = setUpTestDatabase();
const RUN_OPTIONS = { seed: 20_270_110, numRuns: 25 };
const PERIOD_START_DAYS = [7, 14];
const READ_DAYS = [1, 8, 15, 22, 40];

/** Any signed state of any period, which is more than the App Store's real sequences. */
const eventArbitrary = fc.record({
  periodIndex: fc.nat(PERIOD_START_DAYS.length),
  isUpload: fc.boolean(),
  isRevoked: fc.boolean(),
  willRenew: fc.boolean(),
  hasGrace: fc.boolean(),
  extensionDayCount: fc.nat(2),
});
type StoreEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Events in signing order, and a delivery order that has each of them once or twice. */
const deliveryArbitrary = fc.array(eventArbitrary, { minLength: 2, maxLength: 5 }).chain((events) =>
  fc.record({
    events: fc.constant(events),
    order: fc.subarray([...events.keys()]).chain((duplicates) => {
      const indexes = [...events.keys(), ...duplicates];
      return fc.shuffledSubarray(indexes, { minLength: indexes.length });
    }),
  }),
);

function buildNotifications(user: TestUser, events: StoreEvent[]): StoreNotification[] {
  const trial = buildTransaction(user, TRIAL_FIELDS);
  const periods = [trial, ...PERIOD_START_DAYS.map((day) => buildRenewal(trial, day))];
  return events.map((event, index) => {
    const signedAt = getDayTime(index * 5);
    const endDay = (event.periodIndex + 1) * 7 + event.extensionDayCount;
    return {
      type: event.isRevoked ? 'REFUND' : 'DID_RENEW',
      signedAt,
      transaction: {
        ...periods[event.periodIndex],
        signedDate: signedAt,
        expiresDate: getDayTime(endDay),
        revocationDate: event.isRevoked ? signedAt : undefined,
      },
      renewalInfo: {
        autoRenewStatus: Number(event.willRenew),
        gracePeriodExpiresDate: event.hasGrace ? getDayTime(endDay + 6) : undefined,
      },
    };
  });
}

/** Delivers `events` for a new user, and returns their entitlements on each of READ_DAYS. */
async function deliverEvents(
  { server, uploadTransaction, sendNotification }: StoreSetup,
  events: StoreEvent[],
  order: number[],
): Promise<EntitlementsResponse[]> {
  const user = await signInTestUser(server);
  const notifications = buildNotifications(user, events);
  for (const index of order) {
    const notification = notifications[index];
    if (!notification) throw new Error(`No event at index ${index}`);
    const response = await (events[index]?.isUpload
      ? uploadTransaction(notification.transaction, user)
      : sendNotification(notification));
    expect(response.statusCode).toBe(204);
  }
  const scope = { executor: server.database.executor, userId: user.userId };
  return Promise.all(READ_DAYS.map((day) => readEntitlements(scope, getDayTime(day))));
}

it('gives the same entitlements for any order and duplication of deliveries', async () => {
  const setup = await setUpStore(testDatabase);

  await fc.assert(
    fc.asyncProperty(deliveryArbitrary, async ({ events, order }) => {
      const expected = await deliverEvents(setup, events, [...events.keys()]);

      expect(await deliverEvents(setup, events, order)).toEqual(expected);
    }),
    RUN_OPTIONS,
  );
});
