import type { PathPlan } from '@pcos/core';
import { fetchContent } from '../../../apps/mobile/src/api/content-api';
import { buildGeneratedPlan } from '../../path-factories';
import { createAccount } from './accounts';

export const PATH_ENTITLEMENT = { kind: 'premium', source: 'subscription' } as const;

/** Builds a plan from the content that the server gives to a member. */
export async function generateServerPlan(overrides: Partial<PathPlan>): Promise<PathPlan> {
  const member = await createAccount({ entitlement: PATH_ENTITLEMENT });
  const { catalogue } = await fetchContent(member.httpClient, '');
  if (catalogue === null) {
    throw new Error('GET /v1/content without a version returned no catalogue');
  }
  return buildGeneratedPlan(catalogue, overrides);
}
