import {
  filterLogEntries,
  findDoseEntry,
  type LogEntryOf,
  type Supplement,
  type TimeOfDay,
} from '@pcos/core';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { useDeleteRecord } from '../../account/use-write-records';
import { useToday } from '../../services/use-today';
import { TextButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { SectionHeader } from '../../ui/headers';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { TIME_OF_DAY_NAMES } from './log-labels';
import { useDayLogEntries } from './use-day-log-entries';
import { useExclusiveAction } from './use-exclusive-action';
import { useLogNow } from './use-log-now';
import { useSavedSupplements } from './use-saved-supplements';

interface SupplementRowProps {
  supplement: Supplement;
  dayEntries: LogEntryOf<'supplement'>[];
}

function DoseChip(props: SupplementRowProps & { timeOfDay: TimeOfDay | null }): ReactNode {
  const { supplement, dayEntries, timeOfDay } = props;
  const { id: supplementId, name, dose } = supplement;
  const logNow = useLogNow();
  const deleteRecord = useDeleteRecord();
  const entry = findDoseEntry(dayEntries, supplement, timeOfDay);
  const toggleDose = useExclusiveAction(() =>
    entry
      ? deleteRecord('logEntry', entry, `${name} unticked`)
      : logNow({ type: 'supplement', name, dose, supplementId, timeOfDay }),
  );
  const label = timeOfDay === null ? 'As needed' : TIME_OF_DAY_NAMES[timeOfDay];
  return (
    <Chip
      role="checkbox"
      label={label}
      accessibilityLabel={`${name}, ${label}`}
      icon={Circle}
      isSelected={entry !== undefined}
      onPress={toggleDose}
    />
  );
}

function SupplementRow(props: SupplementRowProps): ReactNode {
  const { name, dose, timesOfDay } = props.supplement;
  return (
    <Row isWrapping justify="space-between" style={{ paddingVertical: SPACING.md }}>
      <Column style={{ flexShrink: 1 }}>
        <Text variant="bodyStrong">{name}</Text>
        {dose !== '' && (
          <Text variant="caption" color="textMuted">
            {dose}
          </Text>
        )}
      </Column>
      <Row isWrapping style={{ flexShrink: 1 }}>
        {(timesOfDay.length > 0 ? timesOfDay : [null]).map((timeOfDay) => (
          <DoseChip key={timeOfDay ?? 'as_needed'} {...props} timeOfDay={timeOfDay} />
        ))}
      </Row>
    </Row>
  );
}

/** Renders nothing while the saved list is empty. */
export function SupplementChecklist(): ReactNode {
  const supplements = useSavedSupplements();
  const entries = useDayLogEntries(useToday());
  if (!supplements?.length || !entries) return null;
  const dayEntries = filterLogEntries(entries, 'supplement');
  return (
    <>
      <SectionHeader
        title="To take today"
        trailing={
          <TextButton
            label="Edit"
            accessibilityLabel="Edit supplements and medicines"
            onPress={() => router.push('/supplements')}
          />
        }
      />
      <ListCard>
        {supplements.map((supplement) => (
          <SupplementRow key={supplement.id} supplement={supplement} dayEntries={dayEntries} />
        ))}
      </ListCard>
    </>
  );
}
