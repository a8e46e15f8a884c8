import { REMINDER_MESSAGES, type ReminderSettings } from '@pcos/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useAccount } from '../../account/account-context';
import { saveLocalValue, useLocalValue } from '../../account/use-local-value';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { NavigationHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CheckInCard, PeriodWindowCard, SupplementCard } from './reminder-cards';
import { REMINDER_SETTINGS } from './reminder-settings';
import { useNotificationPermission } from './use-notification-permission';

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
    try {
      // Storing the settings schedules the reminders, which needs the permission first.
      if (changedSettings.enabledKinds.length > settings.enabledKinds.length) {
        await requestPermission();
      }
      await saveLocalValue(account, REMINDER_SETTINGS, changedSettings);
    } catch {
      setEditedSettings(undefined);
      toast.error("Couldn't change that reminder. Please try again.");
    }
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
      <CheckInCard settings={settings} onChange={changeSettings} />
      <PeriodWindowCard settings={settings} onChange={changeSettings} />
      <Text variant="caption" color="textMuted" isCentered>
        Reminders never name a medicine, symptom or period. They say things like “
        {REMINDER_MESSAGES.check_in}”
      </Text>
    </Screen>
  );
}
