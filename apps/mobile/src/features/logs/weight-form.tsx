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
import { AmountCard } from './amount-card';
import { EntryForm, type LogFormProps } from './entry-form';
import { useRecentLogEntries } from './use-recent-log-entries';

/** Text that further digits could still make valid, so its message is a hint and not an error. */
const PARTIAL_WEIGHT_PATTERN = /^\d{0,2}$/;

const DEFAULT_HINT = "It's normal for weight to shift from day to day";

/** Returns `undefined` when weight is hidden, or none is on a day that every user can see. */
function useLatestWeightText(): string | undefined {
  const { weightUnit, hideWeight } = useSettings();
  const { formatNumber, formatRelativeDate } = useFormatter();
  const today = useToday();
  const entries = useRecentLogEntries('weight', FREE_HISTORY_DAY_COUNT) ?? [];
  const latest = maxBy(entries, (entry) => entry.loggedAt);
  if (!latest || hideWeight) return undefined;
  const weightText = formatWeight(latest.weightKg, weightUnit, formatNumber);
  return `Last logged: ${weightText} · ${formatRelativeDate(latest.localDate, today)}`;
}

function WeightField({ isNew }: { isNew: boolean }): ReactNode {
  const { weightUnit, hideWeight } = useSettings();
  const latestWeightText = useLatestWeightText();
  const [{ value }, { error }, { setValue }] = useField<string>('weight');
  const typedError = value === '' ? undefined : error;
  return (
    <AmountCard
      label={`Weight in ${weightUnit}`}
      value={value}
      placeholder="0"
      onChangeText={(text) => void setValue(text)}
      error={PARTIAL_WEIGHT_PATTERN.test(value) ? undefined : typedError}
      hint={typedError ?? (isNew ? latestWeightText : undefined) ?? DEFAULT_HINT}
      autoFocus={isNew && !hideWeight}
    />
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
      <WeightField isNew={!entry} />
    </EntryForm>
  );
}
