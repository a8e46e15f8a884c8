import pillIllustration from '@lobehub/fluent-emoji-3d/assets/1f48a.webp';
import type { Supplement } from '@pcos/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { LOG_TABS, TIME_OF_DAY_NAMES } from './log-labels';
import { SupplementSheet } from './supplement-sheet';
import { useSavedSupplements } from './use-saved-supplements';

function describeSchedule({ dose, timesOfDay }: Supplement): string {
  const times = timesOfDay.map((timeOfDay) => TIME_OF_DAY_NAMES[timeOfDay]).join(', ');
  return [dose, times || 'As needed'].filter(Boolean).join(' · ');
}

export function SupplementListScreen(): ReactNode {
  const { createId } = useServices();
  const supplements = useSavedSupplements();
  const [editor, setEditor] = useState<{ supplement: Supplement; isNew: boolean } | null>(null);
  if (!supplements) return <Screen />;

  const addSupplement = (): void =>
    setEditor({ supplement: { id: createId(), name: '', dose: '', timesOfDay: [] }, isNew: true });
  return (
    <Screen
      header={<NavigationHeader title="Supplements and medicines" />}
      footer={<Button label="Add to your list" icon={Plus} onPress={addSupplement} />}
    >
      {supplements.length === 0 ? (
        <EmptyState
          illustration={pillIllustration}
          title="Nothing on your list yet"
          message="Add what you take regularly, and tick it off on Today with one tap."
        />
      ) : (
        <>
          <ListCard>
            {supplements.map((supplement) => (
              <ListRow
                key={supplement.id}
                leading={<Tile tone="primary" icon={LOG_TABS.supplement.icon} />}
                title={supplement.name}
                subtitle={describeSchedule(supplement)}
                onPress={() => setEditor({ supplement, isNew: false })}
              />
            ))}
          </ListCard>
          <Text variant="caption" color="textMuted" isCentered>
            These appear on Today. Changing one leaves what you already logged as it was.
          </Text>
        </>
      )}
      {editor && <SupplementSheet {...editor} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
