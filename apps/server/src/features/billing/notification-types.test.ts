import { NotificationTypeV2 } from '@apple/app-store-server-library';
import type { Entitlement } from '@pcos/core';
import { difference } from 'es-toolkit';
import { expect, it } from 'vitest';
import type { StoreNotification } from '../../../../../dev/server/fake-store/sign-notification';
import { DAY_MS, FAKE_APP } from '../../../../../dev/server/fake-store/transaction-payload';
import { setUpTestDatabase } from '../../../../../test/server';
import {
  buildRenewal,
  buildTransaction,
  fetchEntitlements,
  getDayTime,
  LIFETIME_FIELDS,
  setUpStore,
  TRIAL_FIELDS,
  type TransactionPayload,
} from '../../../../../test/server/test-store';

const testDatabase = setUpTestDatabase();

const RENEWAL_OFF = { autoRenewStatus: 0 };
const GRACE = { gracePeriodExpiresDate: getDayTime(13), isInBillingRetryPeriod: true };
const BILLING_RETRY = { isInBillingRetryPeriod: true };
const REVOKED = { revocationDate: getDayTime(1) };
const ANNUAL = { productId: 'annual', expiresDate: getDayTime(366) };

/** A notification that follows the upload of a subscription that runs from day 0 to day 7. */
interface Scenario {
  /** The type, and the subtype after a slash. */
  name: string;
  /** When the notification is signed and the entitlement is read. */
  day: number;
  initialFields?: TransactionPayload;
  /** Whether the notification holds a new period that starts on `day`. */
  isNewPeriod?: boolean;
  fields?: TransactionPayload;
  renewalInfo?: StoreNotification['renewalInfo'];
  expected: [status: Entitlement['status'], endDay: number, willRenew: boolean];
}

const UNCHANGED = { day: 2, expected: ['active', 7, true] } satisfies Partial<Scenario>;
const NEW_PERIOD = {
  day: 10,
  isNewPeriod: true,
  expected: ['active', 17, true],
} satisfies Partial<Scenario>;
const UPGRADE = {
  day: 1,
  isNewPeriod: true,
  fields: ANNUAL,
  expected: ['active', 366, true],
} satisfies Partial<Scenario>;
const ENDED = {
  day: 14,
  renewalInfo: RENEWAL_OFF,
  expected: ['expired', 7, false],
} satisfies Partial<Scenario>;

const SCENARIOS: Scenario[] = [
  { name: 'SUBSCRIBED/INITIAL_BUY', ...UNCHANGED },
  {
    name: 'SUBSCRIBED/INITIAL_BUY',
    day: 1,
    initialFields: TRIAL_FIELDS,
    expected: ['trial', 14, true],
  },
  { name: 'SUBSCRIBED/RESUBSCRIBE', ...NEW_PERIOD },
  { name: 'DID_RENEW', day: 7, isNewPeriod: true, expected: ['active', 14, true] },
  {
    name: 'DID_RENEW',
    day: 14,
    initialFields: TRIAL_FIELDS,
    isNewPeriod: true,
    expected: ['active', 21, true],
  },
  { name: 'DID_RENEW/BILLING_RECOVERY', ...NEW_PERIOD },
  {
    name: 'DID_CHANGE_RENEWAL_STATUS/AUTO_RENEW_DISABLED',
    day: 2,
    renewalInfo: RENEWAL_OFF,
    expected: ['active', 7, false],
  },
  { name: 'DID_CHANGE_RENEWAL_STATUS/AUTO_RENEW_ENABLED', ...UNCHANGED },
  { name: 'DID_CHANGE_RENEWAL_PREF/UPGRADE', ...UPGRADE },
  { name: 'DID_CHANGE_RENEWAL_PREF/DOWNGRADE', ...UNCHANGED },
  { name: 'DID_CHANGE_RENEWAL_PREF', ...UNCHANGED },
  { name: 'OFFER_REDEEMED/RESUBSCRIBE', ...NEW_PERIOD, fields: { offerType: 3 } },
  { name: 'OFFER_REDEEMED/UPGRADE', ...UPGRADE },
  { name: 'OFFER_REDEEMED/DOWNGRADE', ...UNCHANGED },
  {
    name: 'DID_FAIL_TO_RENEW/GRACE_PERIOD',
    day: 8,
    renewalInfo: GRACE,
    expected: ['grace', 13, true],
  },
  { name: 'DID_FAIL_TO_RENEW', ...ENDED, day: 8, renewalInfo: BILLING_RETRY },
  { name: 'GRACE_PERIOD_EXPIRED', ...ENDED, day: 13, renewalInfo: GRACE },
  { name: 'EXPIRED/VOLUNTARY', ...ENDED },
  { name: 'EXPIRED/BILLING_RETRY', ...ENDED },
  { name: 'EXPIRED/PRICE_INCREASE', ...ENDED },
  { name: 'EXPIRED/PRODUCT_NOT_FOR_SALE', ...ENDED },
  { name: 'REFUND', day: 1, fields: REVOKED, expected: ['expired', 1, false] },
  {
    name: 'REFUND_REVERSED',
    ...UNCHANGED,
    initialFields: { ...REVOKED, signedDate: getDayTime(1) },
    fields: { revocationDate: undefined },
  },
  { name: 'REVOKE', day: 1, fields: REVOKED, expected: ['expired', 1, false] },
  {
    name: 'RENEWAL_EXTENDED',
    day: 2,
    fields: { expiresDate: getDayTime(9) },
    expected: ['active', 9, true],
  },
  { name: 'PRICE_INCREASE/PENDING', ...UNCHANGED },
  { name: 'PRICE_INCREASE/ACCEPTED', ...UNCHANGED },
  { name: 'REFUND_DECLINED', ...UNCHANGED },
  { name: 'CONSUMPTION_REQUEST', ...UNCHANGED },
  { name: 'METADATA_UPDATE', ...UNCHANGED },
  { name: 'MIGRATION', ...UNCHANGED },
  { name: 'PRICE_CHANGE', ...UNCHANGED },
  { name: 'A_FUTURE_TYPE', ...UNCHANGED },
];

const SANDBOX_APP = { ...FAKE_APP, environment: 'Sandbox' };
const PAYLOADS_WITHOUT_TRANSACTION = [
  { notificationType: 'TEST', data: SANDBOX_APP },
  { notificationType: 'RENEWAL_EXTENSION', subtype: 'SUMMARY', summary: SANDBOX_APP },
  { notificationType: 'RESCIND_CONSENT', appData: SANDBOX_APP },
  {
    notificationType: 'EXTERNAL_PURCHASE_TOKEN',
    subtype: 'UNREPORTED',
    externalPurchaseToken: { ...FAKE_APP, externalPurchaseId: 'SANDBOX_1' },
  },
];

it.each(SCENARIOS)('gives $expected.0 after $name on day $day', async (scenario) => {
  const { server, user, uploadTransaction, sendNotification } = await setUpStore(testDatabase);
  const { day, fields, renewalInfo } = scenario;
  const [type = '', subtype] = scenario.name.split('/');
  const initial = buildTransaction(user, scenario.initialFields);
  await uploadTransaction(initial);
  server.clock.advanceTime(day * DAY_MS);
  const transaction = {
    ...(scenario.isNewPeriod ? buildRenewal(initial, day) : initial),
    ...fields,
  };

  const signedAt = getDayTime(day);
  const response = await sendNotification({ type, subtype, signedAt, transaction, renewalInfo });

  const [status, endDay, willRenew] = scenario.expected;
  expect(response.statusCode).toBe(204);
  expect((await fetchEntitlements(user)).entitlements).toEqual([
    { kind: 'premium', source: 'subscription', status, expiresAt: getDayTime(endDay), willRenew },
  ]);
});

it.each(PAYLOADS_WITHOUT_TRANSACTION)('acknowledges $notificationType', async (payload) => {
  const { store, postNotification } = await setUpStore(testDatabase);

  const response = await postNotification(await store.signPayload(payload));

  expect(response.statusCode).toBe(204);
});

it('gives lifetime access after ONE_TIME_CHARGE', async () => {
  const { user, sendNotification } = await setUpStore(testDatabase);
  const transaction = buildTransaction(user, { ...LIFETIME_FIELDS, appAccountToken: user.userId });

  await sendNotification({ type: 'ONE_TIME_CHARGE', signedAt: getDayTime(0), transaction });

  expect((await fetchEntitlements(user)).entitlements).toEqual([
    { kind: 'lifetime', source: 'lifetime', status: 'active', expiresAt: null, willRenew: false },
  ]);
});

it("has a test for every notification type of Apple's library", () => {
  const testedTypes = [
    ...SCENARIOS.map(({ name }) => name.split('/')[0]),
    ...PAYLOADS_WITHOUT_TRANSACTION.map(({ notificationType }) => notificationType),
    'ONE_TIME_CHARGE',
  ];

  expect(difference(Object.values(NotificationTypeV2), testedTypes)).toEqual([]);
});
