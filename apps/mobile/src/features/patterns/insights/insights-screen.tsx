import crescentMoon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useHasAccess } from '../../../account/entitlements';
import { EmptyState } from '../../../ui/empty-state';
import { NavigationHeader, SectionHeader } from '../../../ui/headers';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useCycleOverview } from '../../cycle';
import { openPaywall } from '../../paywall';
import { RangePicker } from '../range-picker';
import { useDaySummaries } from '../use-day-summaries';
import { usePatternRange } from '../use-pattern-range';
import { CycleComparisonCard } from './cycle-comparison-card';
import { HeatMapCard } from './heat-map-card';
import { MetricTrends, type MetricGroup } from './metric-trends';

const METRIC_GROUPS: MetricGroup[] = [
  {
    title: 'Sleep and activity',
    metrics: [
      { metric: 'sleepMinutes', unit: 'Hours a night' },
      { metric: 'steps', unit: 'Steps a day' },
      { metric: 'movementMinutes', unit: 'Minutes a day' },
      { metric: 'activeCalories', unit: 'Kcal a day' },
    ],
    illustration: crescentMoon,
    emptyMessage: 'Connect your health data, or log movement on two days, to see trends.',
    emptyAction: { label: 'Connect health data', onPress: () => router.push('/health-data') },
  },
  {
    title: 'Nutrients',
    metrics: [
      { metric: 'fibreG', unit: 'Grams per meal' },
      { metric: 'proteinG', unit: 'Grams per meal' },
      { metric: 'addedSugarG', unit: 'Grams per meal' },
      { metric: 'carbsG', unit: 'Grams per meal' },
      { metric: 'fatG', unit: 'Grams per meal' },
      { metric: 'mealScore', unit: 'Daily average' },
      { metric: 'calories', unit: 'Kcal per meal' },
    ],
    illustration: salad,
    emptyMessage: 'Log meals on two days to see how fibre, protein and more change.',
    emptyAction: { label: 'Log a meal', onPress: () => router.push('/meal/capture') },
  },
];

function Insights(): ReactNode {
  const patternRange = usePatternRange();
  const { days, isChangingRange } = useDaySummaries(patternRange.range);
  const cycles = useCycleOverview()?.cycles;
  if (days === undefined || cycles === undefined) return null;
  return (
    <>
      <SectionHeader title="Symptoms and cycles" />
      <HeatMapCard cycles={cycles} />
      <CycleComparisonCard cycles={cycles} />
      <Row justify="space-between" isWrapping>
        <Text variant="section" role="heading">
          Trends
        </Text>
        <RangePicker {...patternRange} isLoading={isChangingRange} />
      </Row>
      {METRIC_GROUPS.map((group) => (
        <MetricTrends key={group.title} group={group} days={days} />
      ))}
    </>
  );
}

export function InsightsScreen(): ReactNode {
  const hasInsights = useHasAccess('body_insights');
  return (
    <Screen header={<NavigationHeader title="Body insights" />}>
      {hasInsights ? (
        <Insights />
      ) : (
        <EmptyState
          illustration={crescentMoon}
          title="Body insights come with Premium"
          message="See your symptoms day by day, compare your cycles, and follow sleep, activity and nutrients."
          action={{ label: 'See plans', onPress: () => openPaywall('body_insights') }}
        />
      )}
    </Screen>
  );
}
