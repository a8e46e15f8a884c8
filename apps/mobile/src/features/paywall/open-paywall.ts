import { router } from 'expo-router';
import { z } from 'zod';

export const placementSchema = z.enum([
  'open_path',
  'history_locked',
  'partner_invite',
  'discoveries',
  'body_insights',
  'doctor_report',
  'premium_content',
  'profile',
]);
export type PaywallPlacement = z.infer<typeof placementSchema>;

/** A purchase returns to the current screen, which unlocks through `useHasAccess`. */
export function openPaywall(placement: PaywallPlacement): void {
  router.push({ pathname: '/paywall', params: { placement } });
}
