import type { PathPlan } from '@pcos/core';
import { buildEntitlement } from '../factories';
import { buildPathCatalogue } from '../path-catalogue';
import { buildGeneratedPlan } from '../path-factories';
import type { AppOptions, RenderedApp } from './render-app';
import { renderAppWithContent } from './render-app-with-content';

/** Opens the Path tab of a member whose plan starts today, Monday 15 June 2026, by default. */
export function renderPlan(
  planOverrides: Partial<PathPlan> = {},
  options: AppOptions = {},
): Promise<RenderedApp> {
  const catalogue = buildPathCatalogue();
  return renderAppWithContent(catalogue, {
    url: '/path',
    entitlements: [buildEntitlement()],
    ...options,
    records: { pathPlan: [buildGeneratedPlan(catalogue, planOverrides)], ...options.records },
  });
}
