import type { ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { CycleHistoryCard } from './cycle-history-card';
import { DiscoverySection } from './discoveries/discovery-section';
import { InsightsLink } from './insights/insights-link';
import { RangePicker } from './range-picker';
import { SymptomSection } from './symptom-section';
import { useDaySummaries } from './use-day-summaries';
import { usePatternRange } from './use-pattern-range';
import { WeightCard } from './weight-card';

export function PatternsScreen(): ReactNode {
  const { hideWeight } = useSettings();
  const patternRange = usePatternRange();
  const { days, isChangingRange } = useDaySummaries(patternRange.range);
  return (
    <Screen>
      <TabHeader
        title="Patterns"
        trailing={<RangePicker {...patternRange} isLoading={isChangingRange} />}
      />
      {days && (
        <>
          <DiscoverySection />
          <SymptomSection days={days} />
          <CycleHistoryCard />
          {!hideWeight && <WeightCard days={days} />}
          <InsightsLink />
        </>
      )}
    </Screen>
  );
}
