import { addDays, getBleedingPrompt, type CycleRecords, type Period } from '@pcos/core';
import type { ReactNode } from 'react';
import { useWriteRecords } from '../../account/use-write-records';
import { useFormatter } from '../../format/formatter';
import { useServices } from '../../services/services-context';
import { createSave } from '../../sync/record-write';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showUndoToast } from '../../ui/undo-toast';
import { openPeriodEditor } from './open-period-editor';

/** Asks about an open period once its usual length has passed. */
export function BleedingQuestion({ records }: { records: CycleRecords }): ReactNode {
  const writeRecords = useWriteRecords();
  const { playHaptic } = useServices();
  const { formatDate } = useFormatter();
  const prompt = getBleedingPrompt(records);
  if (prompt === null) return null;
  const { period, suggestedEndDate } = prompt;
  const isEndYesterday = suggestedEndDate === addDays(records.today, -1);

  async function updatePeriod(changes: Partial<Period>): Promise<void> {
    playHaptic();
    if (!(await writeRecords([createSave('period', { ...period, ...changes })]))) return;
    showUndoToast('Period updated', () => writeRecords([createSave('period', period)]));
  }

  return (
    <Card tone="menstrual">
      <Column gap="xxs">
        <Text variant="bodyStrong">Still bleeding?</Text>
        <Text variant="caption">
          Your period started on {formatDate(period.startDate, 'long')}.
        </Text>
      </Column>
      <Row isWrapping>
        <Chip
          label="Yes"
          accessibilityLabel="Yes, still bleeding"
          onPress={() => updatePeriod({ lastBleedingDate: records.today })}
        />
        <Chip
          label={`Ended ${isEndYesterday ? 'yesterday' : formatDate(suggestedEndDate, 'short')}`}
          onPress={() => updatePeriod({ endDate: suggestedEndDate, lastBleedingDate: null })}
        />
        <Chip
          label="Other date"
          accessibilityLabel="Other date: choose when it ended"
          onPress={() => openPeriodEditor(period.id)}
        />
      </Row>
    </Card>
  );
}
