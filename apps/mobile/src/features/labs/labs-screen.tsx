import testTube from '@lobehub/fluent-emoji-3d/assets/1f9ea.webp';
import { FREE_HISTORY_DAY_COUNT } from '@pcos/core';
import { groupBy, partition, sortBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { formatCount } from '../../format/format-count';
import { useFormatter } from '../../format/formatter';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader, Overline } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useHistoryLock } from '../logs';
import { LockedCard } from '../paywall';
import { LabResultRow, openLabResult } from './lab-result-row';

export function LabsScreen(): ReactNode {
  const results = useRecords('labResult');
  const { formatDate } = useFormatter();
  const { isRecordLocked } = useHistoryLock();
  const [lockedResults, visibleResults] = partition(results ?? [], isRecordLocked);
  const resultsByDate = groupBy(visibleResults, (result) => result.localDate);
  return (
    <Screen
      header={<NavigationHeader title="Lab results" />}
      footer={<Button label="Add a result" icon={Plus} onPress={() => openLabResult()} />}
    >
      {results?.length === 0 && (
        <EmptyState
          illustration={testTube}
          title="Keep your results in one place"
          message="Type them in as the lab printed them, ready for your next appointment. We store them and never interpret them."
        />
      )}
      {Object.entries(resultsByDate).map(([date, dateResults]) => (
        <Column key={date} gap="sm">
          <Overline>{formatDate(date, 'longWithYear')}</Overline>
          <ListCard>
            {sortBy(dateResults, ['testName']).map((result) => (
              <LabResultRow key={result.id} result={result} />
            ))}
          </ListCard>
        </Column>
      ))}
      {lockedResults.length > 0 && (
        <LockedCard
          placement="history_locked"
          title={formatCount(lockedResults.length, 'older result')}
          message={`Results over ${FREE_HISTORY_DAY_COUNT} days old open with Premium. They're kept safe, and your free export includes them.`}
        />
      )}
    </Screen>
  );
}
