import hearts from '@lobehub/fluent-emoji-3d/assets/1f49e.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import crescentMoon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import stethoscope from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import pottedPlant from '@lobehub/fluent-emoji-3d/assets/1fab4.webp';
import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import { hasAccess, type Entitlement, type PaidFeature } from '@pcos/core';
import type { PaywallPlacement } from './open-paywall';

interface Placement {
  /** Two lines, each of which fits 320 pt at the default text size. */
  title: string;
  illustration: number;
  /** What the user came for. It is unlocked when they have access to all of these. */
  features: PaidFeature[];
}

const PLAN_HEADING = { title: 'A plan that fits\nyour life', illustration: pottedPlant };

export const PLACEMENTS: Record<PaywallPlacement, Placement> = {
  open_path: { ...PLAN_HEADING, features: ['path'] },
  profile: { ...PLAN_HEADING, features: ['path', 'full_history'] },
  history_locked: {
    title: 'Your whole story,\nfrom day one',
    illustration: calendar,
    features: ['full_history'],
  },
  partner_invite: {
    title: 'Let someone close\nsupport you',
    illustration: hearts,
    features: ['partner_sharing'],
  },
  discoveries: {
    title: 'See all that your\nlogs can tell you',
    illustration: sparkles,
    features: ['all_discoveries'],
  },
  body_insights: {
    title: "Get to know your\nbody's rhythms",
    illustration: crescentMoon,
    features: ['body_insights'],
  },
  doctor_report: {
    title: 'Be ready for your\nnext appointment',
    illustration: stethoscope,
    features: ['doctor_report'],
  },
  premium_content: {
    title: 'More to cook and\nways to move',
    illustration: salad,
    features: ['premium_content'],
  },
};

export function isPlacementUnlocked(
  placement: PaywallPlacement,
  entitlements: Entitlement[],
): boolean {
  return PLACEMENTS[placement].features.every((feature) => hasAccess(entitlements, feature));
}
