import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../services/use-today';
import { TextButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { DoseList } from './dose-list';
import { LOG_TABS } from './log-labels';
import { useSavedSupplements } from './use-saved-supplements';

function openSupplementList(): void {
  router.push('/supplements');
}

/** Renders nothing while the saved list is empty. */
export function SupplementChecklist(): ReactNode {
  const supplements = useSavedSupplements();
  const today = useToday();
  if (!supplements?.length) return null;
  return (
    <>
      <SectionHeader
        title="To take today"
        trailing={
          <TextButton
            label="Edit list"
            accessibilityLabel="Edit list of supplements and medicines"
            onPress={openSupplementList}
          />
        }
      />
      <DoseList supplements={supplements} date={today} />
    </>
  );
}

/** Renders only while the saved list is empty. */
export function SupplementListPrompt(): ReactNode {
  if (useSavedSupplements()?.length !== 0) return null;
  return (
    <ListCard>
      <ListRow
        leading={<Tile tone="primary" icon={LOG_TABS.supplement.icon} />}
        title="Take anything regularly?"
        subtitle="Add your medicines and supplements, and tick them off here"
        onPress={openSupplementList}
      />
    </ListCard>
  );
}
