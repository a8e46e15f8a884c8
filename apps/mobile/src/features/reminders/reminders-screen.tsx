import {
  REMINDER_MESSAGES,
  timeOfDaySchema,
  type ReminderKind,
  type ReminderSettings,
} from '@pcos/core';
import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import BellOff from 'lucide-react-native/icons/bell-off';
import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/account-context';
import { saveLocalValue, useLocalValue } from '../../account/use-local-value';
import { useRecords } from '../../account/use-records';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { TimeChip } from '../../ui/date-chips';
import { NavigationHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { TIME_OF_DAY_NAMES } from '../logs';
import { REMINDER_SETTINGS } from './reminder-settings';
import { useNotificationPermission } from './use-notification-permission';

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

interface SettingsProps {
  settings: ReminderSettings;
  onChange: (changes: Partial<ReminderSettings>) => Promise<void>;
}

function ReminderCard({
  kind,
  settings,
  onChange,
  children,
}: SettingsProps & { kind: ReminderKind; children?: ReactNode }): ReactNode {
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

function SupplementCard({ settings, onChange }: SettingsProps): ReactNode {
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

export function RemindersScreen(): ReactNode {
  const account = useAccount();
  const { openSystemSettings } = useServices();
  const { isGranted, requestPermission } = useNotificationPermission();
  const storedSettings = useLocalValue(REMINDER_SETTINGS);
  // Shown before it is stored, so that a second change builds on the first.
  const [editedSettings, setEditedSettings] = useState<ReminderSettings>();
  const settings = editedSettings ?? storedSettings;
  if (settings === undefined) return <Screen />;

  const changeSettings = async (changes: Partial<ReminderSettings>): Promise<void> => {
    const changedSettings = { ...settings, ...changes };
    setEditedSettings(changedSettings);
    if (changedSettings.enabledKinds.length > settings.enabledKinds.length)
      await requestPermission();
    await saveLocalValue(account, REMINDER_SETTINGS, changedSettings);
  };

  return (
    <Screen header={<NavigationHeader title="Reminders" />}>
      {!isGranted && settings.enabledKinds.length > 0 && (
        <Banner
          icon={BellOff}
          tone="meal"
          message="Notifications are off for this app, so reminders can't arrive."
          action={{ label: 'Settings', onPress: openSystemSettings }}
        />
      )}
      <SupplementCard settings={settings} onChange={changeSettings} />
      <ReminderCard kind="check_in" settings={settings} onChange={changeSettings}>
        <ListRow
          title="Every day at"
          trailing={
            <TimeChip
              label="Check-in reminder"
              minuteOfDay={settings.checkInMinuteOfDay}
              onChange={(checkInMinuteOfDay) => changeSettings({ checkInMinuteOfDay })}
            />
          }
        />
      </ReminderCard>
      <ReminderCard kind="cycle" settings={settings} onChange={changeSettings} />
      <Text variant="caption" color="textMuted" isCentered>
        Reminders never name a medicine, symptom or period. They say things like “
        {REMINDER_MESSAGES.check_in}”
      </Text>
    </Screen>
  );
}
