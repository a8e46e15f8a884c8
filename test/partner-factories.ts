import type { LinkSettings, PartnerLink } from '@pcos/core';

export function buildLinkSettings(overrides: Partial<LinkSettings> = {}): LinkSettings {
  return { partnerName: 'My partner', ownerName: 'Your partner', shareFields: [], ...overrides };
}

/** Builds an active link. */
export function buildPartnerLink(overrides: Partial<PartnerLink> = {}): PartnerLink {
  return {
    ...buildLinkSettings(),
    id: crypto.randomUUID(),
    status: 'active',
    code: 'ACDE2345',
    expiresAt: Date.parse('2026-06-22T12:00:00Z'),
    ...overrides,
  };
}
