import sun from '@lobehub/fluent-emoji-3d/assets/1f31e.webp';
import {
  filterObservedDays,
  getSymptomName,
  listSymptomFrequencies,
  MIN_COMPARED_DAY_COUNT,
  type DaySummary,
} from '@pcos/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { EmptyCard } from '../../ui/empty-state';
import { RadioChips } from '../../ui/radio-chips';
import { FirstChartCard } from './first-chart-card';
import { MealScoreCard } from './meal-score-card';
import { PhaseCard } from './phase-card';
import { WeekCard } from './week-card';

/** The two charts of one symptom, by default the most frequent. */
export function SymptomSection({ days }: { days: DaySummary[] }): ReactNode {
  const { hideMealScore } = useSettings();
  const [chosenKey, setChosenKey] = useState<string>();
  const observedDays = useMemo(() => filterObservedDays(days), [days]);
  const symptomKeys = useMemo(
    () => listSymptomFrequencies(observedDays).map((frequency) => frequency.symptomKey),
    [observedDays],
  );
  if (observedDays.length < MIN_COMPARED_DAY_COUNT) {
    return <FirstChartCard observedDates={observedDays.map(({ date }) => date)} />;
  }

  const symptomKey = symptomKeys.find((key) => key === chosenKey) ?? symptomKeys[0];
  if (symptomKey === undefined) {
    return (
      <EmptyCard
        illustration={sun}
        title={`No symptoms on any of your ${observedDays.length} logged days`}
        message="If one comes up, you'll see here how it lines up with your cycle."
      />
    );
  }
  return (
    <>
      {symptomKeys.length > 1 && (
        <RadioChips
          label="Symptom"
          isScrolling
          options={symptomKeys.map((key) => ({ value: key, label: getSymptomName(key) }))}
          value={symptomKey}
          onChange={setChosenKey}
        />
      )}
      {observedDays.some(({ phase }) => phase !== 'unknown') ? (
        <PhaseCard days={days} symptomKey={symptomKey} />
      ) : (
        <WeekCard days={days} symptomKey={symptomKey} />
      )}
      {!hideMealScore && <MealScoreCard days={days} symptomKey={symptomKey} />}
    </>
  );
}
