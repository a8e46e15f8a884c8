import {
  convertVolumeFromMl,
  createVolumeTextSchema,
  filterLogEntries,
  MAX_TYPED_FRACTION_DIGITS,
  parseDecimal,
  VOLUME_UNIT_SYMBOLS,
  WATER_STEPS,
  type LogEntryOf,
} from '@pcos/core';
import { useField } from 'formik';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { createSave } from '../../sync/record-write';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form';
import { Row } from '../../ui/layout';
import { EntryForm, type LogFormProps } from './entry-form';

function VolumeField(): ReactNode {
  const { volumeUnit } = useSettings();
  const { formatInputNumber } = useFormatter();
  const [{ value }, , { setValue }] = useField<string>('volume');
  const symbol = VOLUME_UNIT_SYMBOLS[volumeUnit];
  const step = WATER_STEPS[volumeUnit];
  const volume = parseDecimal(value) ?? 0;
  const changeVolume = (difference: number): Promise<unknown> =>
    setValue(formatInputNumber(volume + difference, MAX_TYPED_FRACTION_DIGITS));
  const buttonProps = { label: `${step} ${symbol}`, variant: 'tonal', tone: 'water' } as const;
  return (
    <>
      <FormTextField
        name="volume"
        label={`Amount in ${symbol}`}
        suffix={symbol}
        inputMode="decimal"
        selectTextOnFocus
      />
      <Row align="stretch">
        <Button
          {...buttonProps}
          accessibilityLabel={`${step} ${symbol} less`}
          icon={Minus}
          isDisabled={volume <= step}
          onPress={() => changeVolume(-step)}
          style={{ flex: 1 }}
        />
        <Button
          {...buttonProps}
          accessibilityLabel={`${step} ${symbol} more`}
          icon={Plus}
          onPress={() => changeVolume(step)}
          style={{ flex: 1 }}
        />
      </Row>
    </>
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
    </EntryForm>
  );
}
