import type { ReactNode } from 'react';
import { useToday } from '../../services/use-today';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getLogTab } from './log-labels';
import { openLogSheet } from './open-log-sheet';
import { useDayLogEntries } from './use-day-log-entries';
import { useExclusiveAction } from './use-exclusive-action';
import { useQuickLog } from './use-quick-log';

/** Renders nothing once today has a symptom or a check-in. */
export function SymptomCheckIn(): ReactNode {
  const entries = useDayLogEntries(useToday());
  const logEntry = useQuickLog();
  const logNoSymptoms = useExclusiveAction(() =>
    logEntry({ type: 'no_symptoms' }, { undoMessage: 'Noted: no symptoms today' }),
  );
  if (!entries || entries.some((entry) => getLogTab(entry.type) === 'symptom')) return null;
  return (
    <Card tone="luteal">
      <Text variant="bodyStrong">How are you feeling?</Text>
      <Row isWrapping>
        <Chip label="No symptoms today" onPress={logNoSymptoms} />
        <Chip
          label="I have some"
          accessibilityLabel="I have some symptoms"
          onPress={() => openLogSheet({ tab: 'symptom' })}
        />
      </Row>
    </Card>
  );
}
