import { getCycleStatus, type CycleRecords } from '@pcos/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { NavigationHeader, SectionHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CycleList } from './cycle-list';
import { describeCycleStatus } from './describe-cycle-status';
import { PauseList } from './pause-list';
import { PredictionMethod } from './prediction-method';
import { useCycleRecords } from './use-cycle-records';

function CycleSections({ records }: { records: CycleRecords }): ReactNode {
  const status = useMemo(() => getCycleStatus(records), [records]);
  const { headline, details } = describeCycleStatus(status, useFormatter());
  return (
    <>
      {status.kind !== 'no_data' && (
        <Card tone="menstrual" gap="xs">
          <Text variant="section">{headline}</Text>
          {details.map((detail) => (
            <Text key={detail}>{detail}</Text>
          ))}
        </Card>
      )}
      <CycleList records={records} />
      <SectionHeader title="Pauses" />
      <PauseList records={records} />
      <SectionHeader title="How we predict" />
      <PredictionMethod status={status} profile={records.profile} />
    </>
  );
}

export function CycleScreen(): ReactNode {
  const records = useCycleRecords();
  return (
    <Screen
      header={<NavigationHeader title="Your cycles" />}
      footer={
        <Button label="Add a period" icon={Plus} onPress={() => router.push('/log?tab=period')} />
      }
    >
      {records && <CycleSections records={records} />}
    </Screen>
  );
}
