import {
  convertVolumeToMl,
  createEntryTime,
  exceedsDailyWaterLimit,
  filterLogEntries,
  formatVolume,
  getWaterLimitMessage,
  sumWaterMl,
  WATER_STEPS,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { useServices } from '../../services/services-context';
import { useToday } from '../../services/use-today';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { openLogSheet } from './open-log-sheet';
import { useDayLogEntries, useReadDayLogEntries } from './use-day-log-entries';
import { useQuickLog } from './use-quick-log';
import { useWaterTotal, WaterProgress } from './water-progress';

const MIN_SUMMARY_WIDTH = 140;

export function WaterCard(): ReactNode {
  const { clock } = useServices();
  const { volumeUnit } = useSettings();
  const { formatNumber } = useFormatter();
  const entries = useDayLogEntries(useToday()) ?? [];
  const readDayLogEntries = useReadDayLogEntries();
  const logEntry = useQuickLog();

  const stepMl = convertVolumeToMl(WATER_STEPS[volumeUnit], volumeUnit);
  const stepText = formatVolume(stepMl, volumeUnit, formatNumber);
  const total = useWaterTotal(sumWaterMl(filterLogEntries(entries, 'water')));

  async function addStep(): Promise<void> {
    // `useToday` can lag midnight by one poll, so the limit is checked on the clock's own date.
    const dayEntries = await readDayLogEntries(createEntryTime(clock.getTime()).localDate);
    if (exceedsDailyWaterLimit(filterLogEntries(dayEntries, 'water'), stepMl)) {
      toast.error(getWaterLimitMessage(volumeUnit));
      return;
    }
    await logEntry(
      { type: 'water', volumeMl: stepMl },
      { undoMessage: `${stepText} of water added` },
    );
  }

  return (
    <Card style={{ paddingVertical: SPACING.md }}>
      <Row gap="md" isWrapping justify="flex-end">
        <Touchable
          label={`Water today: ${total.totalText} of ${total.fullBarText}`}
          accessibilityHint="Adds another amount"
          onPress={() => openLogSheet({ tab: 'water' })}
          style={{ flex: 1, minWidth: MIN_SUMMARY_WIDTH }}
        >
          <Column aria-hidden>
            <WaterProgress {...total} />
          </Column>
        </Touchable>
        <Button
          label={`+${stepText}`}
          accessibilityLabel={`Add ${stepText} of water`}
          variant="tonal"
          tone="water"
          isCompact
          onPress={addStep}
        />
      </Row>
    </Card>
  );
}
