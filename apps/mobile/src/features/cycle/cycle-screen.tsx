import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { NavigationHeader, SectionHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CycleList } from './cycle-list';
import { useCycleOverview, type CycleOverview } from './cycle-overview';
import { describeCycleStatus } from './describe-cycle-status';
import { NewPeriodSheet } from './new-period-sheet';
import { PauseList } from './pause-list';
import { PredictionMethod } from './prediction-method';

function CycleSections(overview: CycleOverview): ReactNode {
  const { records, status } = overview;
  const { headline, details } = describeCycleStatus(status, useFormatter());
  return (
    <>
      {status.kind !== 'no_data' && (
        <Card tone={'pause' in status ? 'primary' : 'menstrual'} gap="xs">
          <Text variant="section">{headline}</Text>
          {details.map((detail) => (
            <Text key={detail}>{detail}</Text>
          ))}
        </Card>
      )}
      <CycleList {...overview} />
      <SectionHeader title="Pauses" />
      <PauseList records={records} />
      <SectionHeader title="How we predict" />
      <PredictionMethod status={status} profile={records.profile} />
    </>
  );
}

export function CycleScreen(): ReactNode {
  const overview = useCycleOverview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      header={<NavigationHeader title="Your cycles" />}
      footer={<Button label="Add a period" icon={Plus} onPress={() => setIsSheetOpen(true)} />}
    >
      {overview && <CycleSections {...overview} />}
      {overview && isSheetOpen && (
        <NewPeriodSheet records={overview.records} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
