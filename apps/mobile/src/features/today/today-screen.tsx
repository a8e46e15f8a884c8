import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useSyncStatus } from '../../account/account-context';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { IconButton, TextButton } from '../../ui/button';
import { SectionHeader, TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { BleedingQuestion, CareNotices, CycleCard, useCycleOverview } from '../cycle';
import { HealthCard } from '../health';
import { DayEntries } from '../history';
import { SupplementChecklist, SupplementListPrompt, SymptomCheckIn, WaterCard } from '../logs';
import { PathChecklist } from '../path';
import { SubscriptionNotice } from '../paywall';
import { SyncBanners } from '../sync-status';
import { QuickAdd } from './quick-add';

export function TodayScreen(): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const overview = useCycleOverview();
  // Until the history has arrived, the latest stored period may be years old.
  const isDownloading = useSyncStatus() === 'downloading';
  if (overview === undefined) return <Screen />;
  return (
    <Screen>
      <TabHeader
        overline={formatDate(today, 'withWeekday')}
        title="Today"
        trailing={
          <IconButton
            label="Profile"
            icon={User}
            color="primary"
            backgroundColor="primaryContainer"
            onPress={() => router.push('/profile')}
          />
        }
      />
      <CycleCard status={overview.status} isDownloading={isDownloading} />
      <QuickAdd />
      <SyncBanners />
      <SubscriptionNotice />
      {!isDownloading && <BleedingQuestion records={overview.records} />}
      {!isDownloading && <CareNotices records={overview.records} />}
      <WaterCard />
      <SymptomCheckIn />
      <PathChecklist />
      <SupplementChecklist />
      <SectionHeader
        title="Logged today"
        trailing={<TextButton label="See all" onPress={() => router.navigate('/history')} />}
      />
      <DayEntries date={today} isDownloading={isDownloading} />
      {!isDownloading && <SupplementListPrompt />}
      <HealthCard />
    </Screen>
  );
}
