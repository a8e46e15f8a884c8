import type { ActionDestination, DailyAction } from '@pcos/core';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Sheet, SheetBody } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ContentTile } from '../content-tile';

const DESTINATIONS: Record<ActionDestination, { label: string; href: Href }> = {
  symptom_log: { label: 'Log how you feel', href: '/log?tab=symptom' },
  cycles: { label: 'Open your cycles', href: '/cycle' },
  supplements: { label: 'Open your list', href: '/supplements' },
  patterns: { label: 'Open Patterns', href: '/patterns' },
  lab_results: { label: 'Open your lab results', href: '/labs' },
  doctor_report: { label: 'Add it to your doctor report', href: '/report' },
};

interface ActionSheetProps {
  action: DailyAction;
  isDone: boolean;
  /** Resolves with whether the change was saved. */
  onToggle: () => Promise<boolean>;
  onClose: () => void;
}

export function ActionSheet({ action, isDone, onToggle, onClose }: ActionSheetProps): ReactNode {
  const destination = action.destination && DESTINATIONS[action.destination];

  async function toggleAction(): Promise<void> {
    if (await onToggle()) onClose();
  }

  function openDestination(href: Href): void {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet title="Daily action" closeLabel="Close" onClose={onClose}>
      <SheetBody
        footer={
          <>
            {destination && (
              <Button
                label={destination.label}
                variant="tonal"
                onPress={() => openDestination(destination.href)}
              />
            )}
            <Button
              label={isDone ? 'Mark as not done' : 'Mark as done'}
              variant={isDone ? 'outlined' : 'filled'}
              onPress={toggleAction}
            />
          </>
        }
      >
        <Row gap="md">
          <ContentTile illustration={action.illustration} />
          <Text variant="headline">{action.title}</Text>
        </Row>
        <Text>{action.summary}</Text>
      </SheetBody>
    </Sheet>
  );
}
