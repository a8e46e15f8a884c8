import {
  createEntryTime,
  getCycleReminderDate,
  timeOfDaySchema,
  type ReminderKind,
  type ReminderSettings,
} from '@pcos/core';
import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { useFormatter } from '../../format/formatter';
import { useServices } from '../../services/services-context';
import { ListCard } from '../../ui/card';
import { TimeChip } from '../../ui/date-chips';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { Tile } from '../../ui/tile';
import { useCycleOverview } from '../cycle';
import { TIME_OF_DAY_NAMES } from '../logs';

const KIND_LABELS = {
  supplements: {
    title: 'Supplements and medicines',
    subtitle: 'At the times on your saved list',
    tone: 'primary',
    icon: Pill,
  },
  check_in: {
    title: 'Daily check-in',
    subtitle: 'A nudge to log how you feel',
    tone: 'luteal',
    icon: Activity,
  },
  cycle: {
    title: 'Period window',
    subtitle: 'The morning before your period could start',
    tone: 'menstrual',
    icon: Droplet,
  },
} as const;

interface ReminderCardProps {
  settings: ReminderSettings;
  onChange: (changes: Partial<ReminderSettings>) => Promise<void>;
}

function ReminderCard({
  kind,
  settings,
  onChange,
  children,
}: ReminderCardProps & { kind: ReminderKind; children?: ReactNode }): ReactNode {
  const { title, subtitle, tone, icon } = KIND_LABELS[kind];
  const isOn = settings.enabledKinds.includes(kind);
  return (
    <ListCard>
      <SwitchRow
        {...{ title, subtitle, isOn }}
        leading={<Tile tone={tone} icon={icon} />}
        onChange={() => onChange({ enabledKinds: xor(settings.enabledKinds, [kind]) })}
      />
      {isOn && children}
    </ListCard>
  );
}

export function SupplementCard({ settings, onChange }: ReminderCardProps): ReactNode {
  const usedTimes = useRecords('supplement')?.flatMap((supplement) => supplement.timesOfDay) ?? [];
  const minutesOfDay = settings.supplementMinutesOfDay;
  return (
    <ReminderCard kind="supplements" settings={settings} onChange={onChange}>
      {timeOfDaySchema.options
        .filter((timeOfDay) => usedTimes.includes(timeOfDay))
        .map((timeOfDay) => (
          <ListRow
            key={timeOfDay}
            title={TIME_OF_DAY_NAMES[timeOfDay]}
            trailing={
              <TimeChip
                label={`${TIME_OF_DAY_NAMES[timeOfDay]} reminder`}
                minuteOfDay={minutesOfDay[timeOfDay]}
                onChange={(minute) =>
                  onChange({ supplementMinutesOfDay: { ...minutesOfDay, [timeOfDay]: minute } })
                }
              />
            }
          />
        ))}
      <ListRow
        title="Your saved list"
        subtitle={
          usedTimes.length === 0 ? 'Add something with a time of day to be reminded' : undefined
        }
        onPress={() => router.push('/supplements')}
      />
    </ReminderCard>
  );
}

export function CheckInCard({ settings, onChange }: ReminderCardProps): ReactNode {
  return (
    <ReminderCard kind="check_in" settings={settings} onChange={onChange}>
      <ListRow
        title="Every day at"
        trailing={
          <TimeChip
            label="Check-in reminder"
            minuteOfDay={settings.checkInMinuteOfDay}
            onChange={(checkInMinuteOfDay) => onChange({ checkInMinuteOfDay })}
          />
        }
      />
    </ReminderCard>
  );
}

export function PeriodWindowCard({ settings, onChange }: ReminderCardProps): ReactNode {
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  const status = useCycleOverview()?.status;
  const date = status && getCycleReminderDate(status, createEntryTime(clock.getTime()));
  return (
    <ReminderCard kind="cycle" settings={settings} onChange={onChange}>
      <ListRow
        title="Next reminder"
        subtitle={date ? formatDate(date, 'withWeekday') : 'Once there is a predicted window ahead'}
      />
    </ReminderCard>
  );
}
