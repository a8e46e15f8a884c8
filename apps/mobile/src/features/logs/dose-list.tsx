import {
  createDoseTime,
  filterLogEntries,
  findDoseEntry,
  type CalendarDate,
  type LogEntryOf,
  type Supplement,
  type TimeOfDay,
} from '@pcos/core';
import Circle from 'lucide-react-native/icons/circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useDeleteRecord } from '../../account/use-write-records';
import { formatCount } from '../../format/format-count';
import { useServices } from '../../services/services-context';
import { ListCard } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { TIME_OF_DAY_NAMES } from './log-labels';
import { useDayLogEntries } from './use-day-log-entries';
import { useExclusiveAction } from './use-exclusive-action';
import { useQuickLog } from './use-quick-log';

interface DoseRowProps {
  supplement: Supplement;
  date: CalendarDate;
  /** The supplement entries of `date`. */
  dayEntries: LogEntryOf<'supplement'>[];
}

type LogDose = (timeOfDay: TimeOfDay | null, undoMessage?: string) => Promise<boolean>;

function useLogDose({ supplement, date }: DoseRowProps): LogDose {
  const { id: supplementId, name, dose } = supplement;
  const { clock } = useServices();
  const logEntry = useQuickLog();
  return (timeOfDay, undoMessage) =>
    logEntry(
      { type: 'supplement', name, dose, supplementId, timeOfDay },
      { undoMessage, time: createDoseTime(clock.getTime(), date, timeOfDay) },
    );
}

function ScheduledDoseChip(props: DoseRowProps & { timeOfDay: TimeOfDay }): ReactNode {
  const { supplement, dayEntries, timeOfDay } = props;
  const logDose = useLogDose(props);
  const deleteRecord = useDeleteRecord();
  const entry = findDoseEntry(dayEntries, supplement, timeOfDay);
  const toggleDose = useExclusiveAction(() =>
    entry ? deleteRecord('logEntry', entry, `${supplement.name} unticked`) : logDose(timeOfDay),
  );
  return (
    <Chip
      role="checkbox"
      label={TIME_OF_DAY_NAMES[timeOfDay]}
      accessibilityLabel={`${supplement.name}, ${TIME_OF_DAY_NAMES[timeOfDay]}`}
      icon={Circle}
      isSelected={entry !== undefined}
      onPress={toggleDose}
    />
  );
}

/** A button and not a checkbox, because one date can have several such doses. */
function AsNeededDoseChip(props: DoseRowProps): ReactNode {
  const { name } = props.supplement;
  const logDose = useLogDose(props);
  const addDose = useExclusiveAction(() => logDose(null, `${name} logged`));
  return (
    <Chip
      label="Log a dose"
      accessibilityLabel={`Log a dose of ${name}`}
      icon={Plus}
      onPress={addDose}
    />
  );
}

function describeDose({ supplement, dayEntries }: DoseRowProps): string {
  if (supplement.timesOfDay.length > 0) return supplement.dose;
  const doseCount = dayEntries.filter(({ supplementId }) => supplementId === supplement.id).length;
  const countText = doseCount === 0 ? 'As needed' : `${formatCount(doseCount, 'dose')} logged`;
  return [supplement.dose, countText].filter(Boolean).join(' · ');
}

function DoseRow(props: DoseRowProps): ReactNode {
  const { name, timesOfDay } = props.supplement;
  const description = describeDose(props);
  return (
    <Row isWrapping justify="space-between" style={{ paddingVertical: SPACING.md }}>
      <Column style={{ flexShrink: 1 }}>
        <Text variant="bodyStrong">{name}</Text>
        {description !== '' && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      <Row isWrapping style={{ flexShrink: 1 }}>
        {timesOfDay.length === 0 && <AsNeededDoseChip {...props} />}
        {timesOfDay.map((timeOfDay) => (
          <ScheduledDoseChip key={timeOfDay} {...props} timeOfDay={timeOfDay} />
        ))}
      </Row>
    </Row>
  );
}

/** The saved list, with one tap for each dose on `date`. */
export function DoseList(props: { supplements: Supplement[]; date: CalendarDate }): ReactNode {
  const { supplements, date } = props;
  const entries = useDayLogEntries(date);
  if (!entries) return null;
  const dayEntries = filterLogEntries(entries, 'supplement');
  return (
    <ListCard>
      {supplements.map((supplement) => (
        <DoseRow key={supplement.id} {...{ supplement, date, dayEntries }} />
      ))}
    </ListCard>
  );
}
