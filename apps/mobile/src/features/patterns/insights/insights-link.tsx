import crescentMoon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useHasAccess } from '../../../account/entitlements';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { LockedCard } from '../../paywall';

const TITLE = 'Body insights';
const SUMMARY = 'Symptom heat map, sleep, activity, nutrients and cycles compared';

/** Opens the body insights, or offers them to a user without the entitlement. */
export function InsightsLink(): ReactNode {
  const hasInsights = useHasAccess('body_insights');
  if (!hasInsights) {
    return <LockedCard placement="body_insights" title={TITLE} message={`${SUMMARY}.`} />;
  }
  return (
    <ListCard>
      <ListRow
        leading={<Tile tone="water" illustration={crescentMoon} />}
        title={TITLE}
        subtitle={SUMMARY}
        onPress={() => router.push('/insights')}
      />
    </ListCard>
  );
}
