import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { IconButton, TextButton } from '../../ui/button';
import { SectionHeader, TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { BleedingQuestion, CareNotices, CycleCard, useCycleRecords } from '../cycle';
import { HealthCard } from '../health';
import { DayEntries } from '../history';
import { SupplementChecklist, SymptomCheckIn, WaterCard } from '../logs';
import { PathChecklist } from '../path';
import { SyncBanners } from '../sync-status';
import { QuickAdd } from './quick-add';

export function TodayScreen(): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const cycleRecords = useCycleRecords();
  if (cycleRecords === undefined) return <Screen />;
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
      <CycleCard records={cycleRecords} />
      <QuickAdd />
      <SyncBanners />
      <BleedingQuestion records={cycleRecords} />
      <CareNotices records={cycleRecords} />
      <WaterCard />
      <SymptomCheckIn />
      <PathChecklist />
      <SupplementChecklist />
      <SectionHeader
        title="Logged today"
        trailing={<TextButton label="See all" onPress={() => router.navigate('/history')} />}
      />
      <DayEntries date={today} />
      <HealthCard />
    </Screen>
  );
}
