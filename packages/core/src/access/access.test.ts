import { expect, it } from 'vitest';
import { getEarliestVisibleDate, hasAccess, type PaidFeature } from './access';
import type { Entitlement } from './entitlement';

const MEMBER_FEATURES: PaidFeature[] = [
  'full_history',
  'all_discoveries',
  'body_insights',
  'doctor_report',
  'premium_content',
  'partner_sharing',
];
const ALL_FEATURES: PaidFeature[] = [...MEMBER_FEATURES, 'path'];
const PREMIUM: Entitlement = {
  kind: 'premium',
  source: 'subscription',
  status: 'active',
  expiresAt: null,
  willRenew: true,
};

function listGrantedFeatures(entitlements: Entitlement[]): PaidFeature[] {
  return ALL_FEATURES.filter((feature) => hasAccess(entitlements, feature));
}

it('grants nothing without an entitlement', () => {
  expect(listGrantedFeatures([])).toEqual([]);
});

it.each([
  ['partner_pass', 'subscription', ['partner_sharing']],
  ['path', 'legacy', ['path']],
  ['lifetime', 'lifetime', MEMBER_FEATURES],
  ['premium', 'legacy', MEMBER_FEATURES],
  ['premium', 'subscription', ALL_FEATURES],
] as const)('grants the features of %s from %s', (kind, source, expected) => {
  expect(listGrantedFeatures([{ ...PREMIUM, kind, source }])).toEqual(expected);
});

it.each([
  ['trial', true],
  ['active', true],
  ['grace', true],
  ['expired', false],
] as const)('gives access with status %s: %s', (status, expected) => {
  expect(hasAccess([{ ...PREMIUM, status }], 'path')).toBe(expected);
});

it('adds entitlements up', () => {
  const entitlements: Entitlement[] = [
    { ...PREMIUM, kind: 'lifetime', source: 'lifetime' },
    { ...PREMIUM, kind: 'path' },
  ];

  expect(listGrantedFeatures(entitlements)).toEqual(ALL_FEATURES);
});

it('shows a free user today and the 29 days before it', () => {
  expect(getEarliestVisibleDate([], '2026-06-15')).toBe('2026-05-17');
});

it('sets no earliest date with full history', () => {
  expect(getEarliestVisibleDate([PREMIUM], '2026-06-15')).toBeNull();
});
