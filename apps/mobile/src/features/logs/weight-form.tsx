import {
  convertWeightFromKg,
  createWeightTextSchema,
  formatWeight,
  FREE_HISTORY_DAY_COUNT,
  MAX_TYPED_FRACTION_DIGITS,
  type LogEntryOf,
} from '@pcos/core';
import { maxBy } from 'es-toolkit';
import { useField } from 'formik';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { createSave } from '../../sync/record-write';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { EntryForm, type LogFormProps } from './entry-form';
import { useRecentLogEntries } from './use-recent-log-entries';

/** Text that further digits could still make valid. */
const PARTIAL_WEIGHT_PATTERN = /^\d{0,2}$/;

function WeightField({ isNew }: { isNew: boolean }): ReactNode {
  const { weightUnit } = useSettings();
  const [{ value }, { error }, { setValue }] = useField<string>('weight');
  const isPartial = PARTIAL_WEIGHT_PATTERN.test(value);
  return (
    <>
      <TextField
        label={`Weight in ${weightUnit}`}
        suffix={weightUnit}
        value={value}
        onChangeText={(text) => void setValue(text)}
        error={isPartial ? undefined : error}
        inputMode="decimal"
        autoFocus={isNew}
      />
      {isPartial && value !== '' && error !== undefined && (
        <Text variant="caption" color="textMuted" aria-live="polite">
          {error}
        </Text>
      )}
    </>
  );
}

function LatestWeight(): ReactNode {
  const { weightUnit } = useSettings();
  const { formatNumber, formatRelativeDate } = useFormatter();
  const today = useToday();
  const entries = useRecentLogEntries('weight', FREE_HISTORY_DAY_COUNT) ?? [];
  const latest = maxBy(entries, (entry) => entry.loggedAt);
  if (!latest) return null;
  return (
    <Text variant="caption" color="textMuted">
      Last logged: {formatWeight(latest.weightKg, weightUnit, formatNumber)} ·{' '}
      {formatRelativeDate(latest.localDate, today)}
    </Text>
  );
}

export function WeightForm(props: LogFormProps<LogEntryOf<'weight'>>): ReactNode {
  const { entry } = props;
  const { weightUnit, hideWeight } = useSettings();
  const { formatInputNumber } = useFormatter();
  const initialText =
    entry && !hideWeight
      ? formatInputNumber(
          convertWeightFromKg(entry.weightKg, weightUnit),
          MAX_TYPED_FRACTION_DIGITS,
        )
      : '';

  // Unchanged text keeps the stored weight, which may be hidden or rounded from the other unit.
  function createWeightSchema(text: string): z.ZodType<number> {
    if (entry && text === initialText) return z.string().transform(() => entry.weightKg);
    return createWeightTextSchema(weightUnit);
  }

  return (
    <EntryForm
      {...props}
      initialFields={{ weight: initialText }}
      createSchema={({ fields }) => z.object({ weight: createWeightSchema(fields.weight) })}
      createWrites={({ weight }, base) => [
        createSave('logEntry', { ...base, type: 'weight', weightKg: weight }),
      ]}
    >
      {hideWeight && (
        <Banner
          icon={EyeOff}
          message={
            entry
              ? 'Your weight is hidden. Leave this empty to keep what you logged.'
              : "Your weight is hidden. You can still log it, and it won't be shown back to you."
          }
        />
      )}
      <WeightField isNew={!entry && !hideWeight} />
      {!entry && !hideWeight && <LatestWeight />}
    </EntryForm>
  );
}
