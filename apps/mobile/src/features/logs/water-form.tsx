import {
  convertVolumeFromMl,
  createVolumeTextSchema,
  filterLogEntries,
  MAX_TYPED_FRACTION_DIGITS,
  parseDecimal,
  sumWaterMl,
  VOLUME_UNIT_SYMBOLS,
  WATER_STEPS,
  type LogEntryOf,
} from '@pcos/core';
import { useField, useFormikContext } from 'formik';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { createSave } from '../../sync/record-write';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Overline } from '../../ui/headers';
import { AmountCard } from './amount-card';
import type { EntryDetails } from './entry-footer';
import { EntryForm, type LogFormProps } from './entry-form';
import { useDayLogEntries } from './use-day-log-entries';
import { useHistoryLock } from './use-history-lock';
import { useWaterTotal, WaterProgress } from './water-progress';

function VolumeField(): ReactNode {
  const { volumeUnit } = useSettings();
  const { formatInputNumber } = useFormatter();
  const [{ value }, { error }, { setValue }] = useField<string>('volume');
  const symbol = VOLUME_UNIT_SYMBOLS[volumeUnit];
  const step = WATER_STEPS[volumeUnit];
  const volume = parseDecimal(value) ?? 0;
  const changeVolume = (difference: number): Promise<unknown> =>
    setValue(formatInputNumber(volume + difference, MAX_TYPED_FRACTION_DIGITS));
  const buttonColors = { color: 'water', backgroundColor: 'waterContainer' } as const;
  return (
    <AmountCard
      label={`Amount in ${symbol}`}
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={value === '' ? undefined : error}
      hint={`Type an amount, or step by ${step} ${symbol}`}
      leading={
        <IconButton
          {...buttonColors}
          label={`${step} ${symbol} less`}
          icon={Minus}
          isDisabled={volume <= step}
          onPress={() => changeVolume(-step)}
        />
      }
      trailing={
        <IconButton
          {...buttonColors}
          label={`${step} ${symbol} more`}
          icon={Plus}
          onPress={() => changeVolume(step)}
        />
      }
    />
  );
}

/** The chosen date's total so far. Renders nothing for a locked date. */
function DayTotalCard(): ReactNode {
  const { values } = useFormikContext<EntryDetails>();
  const { localDate } = values.time;
  const { isDateLocked } = useHistoryLock();
  const storedMl = sumWaterMl(filterLogEntries(useDayLogEntries(localDate) ?? [], 'water'));
  const total = useWaterTotal(storedMl);
  if (isDateLocked(localDate)) return null;
  return (
    <Card>
      <Overline>Already logged</Overline>
      <WaterProgress {...total} />
    </Card>
  );
}

export function WaterForm(props: LogFormProps<LogEntryOf<'water'>>): ReactNode {
  const { entry } = props;
  const { volumeUnit } = useSettings();
  const { formatInputNumber } = useFormatter();
  const initialText = formatInputNumber(
    entry ? convertVolumeFromMl(entry.volumeMl, volumeUnit) : WATER_STEPS[volumeUnit],
    MAX_TYPED_FRACTION_DIGITS,
  );
  return (
    <EntryForm
      {...props}
      initialFields={{ volume: initialText }}
      createSchema={({ otherEntries }) =>
        z.object({
          volume: createVolumeTextSchema(volumeUnit, filterLogEntries(otherEntries, 'water')),
        })
      }
      createWrites={({ volume }, base, { fields }) => {
        // Unchanged text keeps the stored volume, which may be rounded from the other unit.
        const volumeMl = entry && fields.volume === initialText ? entry.volumeMl : volume;
        return [createSave('logEntry', { ...base, type: 'water', volumeMl })];
      }}
    >
      <VolumeField />
      {!entry && <DayTotalCard />}
    </EntryForm>
  );
}
