import { expect, it } from 'vitest';
import { findLinkedCode, formatInviteCode, inviteCodeSchema } from './invite-code';

it.each(['ACDE2345', 'acde2345', 'ACDE-2345', ' ac de 23 45\n', 'ACDE\u20132345'])(
  'parses %j as ACDE2345',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('ACDE2345');
  },
);

it.each(['', 'ACDE234', 'ACDE23456', 'ACDE2340', 'ACDE234O', 'ACDE234I', '<b>ACDE2'])(
  'rejects %j',
  (text) => {
    expect(inviteCodeSchema.safeParse(text).success).toBe(false);
  },
);

it('formats a code as two groups of four', () => {
  expect(formatInviteCode('ACDE2345')).toBe('ACDE-2345');
});

it.each([
  ['Open https://example.com/invite/ACDE2345 or enter the code', 'ACDE2345'],
  ['https://example.com/invite/ACDE', null],
  ['ACDE-2345', null],
])('finds in %j the linked code %s', (text, expected) => {
  expect(findLinkedCode(text)).toBe(expected);
});
