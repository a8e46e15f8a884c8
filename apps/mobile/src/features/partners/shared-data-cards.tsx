import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import {
  countDaysBetween,
  getSeverityName,
  SHARED_SYMPTOM_DAY_COUNT,
  type CalendarDate,
  type CompleteSharedData,
  type SharedData,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/format-count';
import { useFormatter, type Formatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { Badge } from '../../ui/badge';
import { EmptyCard } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { FieldCard } from './field-card';
import { PhaseCard } from './phase-card';
import { SupportTips } from './support-tips';

function NextPeriodCard({ nextPeriod }: Pick<CompleteSharedData, 'nextPeriod'>): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  if (nextPeriod === null) {
    return (
      <FieldCard
        field="nextPeriod"
        headline="No date right now"
        detail="With PCOS there often isn't one"
      />
    );
  }

  const { startDate, windowStartDate, windowEndDate } = nextPeriod;
  const endText = formatDate(windowEndDate, 'short');
  return (
    <FieldCard
      field="nextPeriod"
      headline={startDate < today ? 'Could be any day' : `Around ${formatDate(startDate, 'long')}`}
      detail={
        windowStartDate <= today
          ? `Most likely by ${endText}`
          : `Most likely between ${formatDate(windowStartDate, 'short')} and ${endText}`
      }
    />
  );
}

/** `ageDays` is negative when the owner's time zone is already on the next date. */
function describeAge(ageDays: number): string {
  if (ageDays <= 0) return 'today';
  return ageDays === 1 ? 'yesterday' : `${ageDays} days ago`;
}

function describePeriodDates(
  { startDate, endDate }: CompleteSharedData['periodDates'][number],
  today: CalendarDate,
  { formatDate }: Formatter,
): string {
  const lastDate = endDate ?? startDate;
  const isThisYear = lastDate.slice(0, 4) === today.slice(0, 4);
  const lastDateText = formatDate(lastDate, isThisYear ? 'short' : 'shortWithYear');
  if (lastDate === startDate) return lastDateText;
  return `${formatDate(startDate, 'short')} – ${lastDateText}`;
}

function PeriodDatesCard({ periodDates }: Pick<CompleteSharedData, 'periodDates'>): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const [latestPeriod] = periodDates;
  if (!latestPeriod) return <FieldCard field="periodDates" headline="None logged yet" />;

  const rows = periodDates.map(({ startDate, endDate }) => ({
    label: describePeriodDates({ startDate, endDate }, today, formatter),
    trailing: (
      <Text color="textMuted">
        {endDate === null
          ? 'No end logged'
          : formatCount(countDaysBetween(startDate, endDate) + 1, 'day')}
      </Text>
    ),
  }));
  const headline = `Last started ${describeAge(countDaysBetween(latestPeriod.startDate, today))}`;
  return <FieldCard field="periodDates" headline={headline} rows={rows} />;
}

function SymptomsCard({ symptoms }: Pick<CompleteSharedData, 'symptoms'>): ReactNode {
  const countText = symptoms.length === 0 ? 'None' : String(symptoms.length);
  return (
    <FieldCard
      field="symptoms"
      headline={`${countText} in the last ${SHARED_SYMPTOM_DAY_COUNT} days`}
      detail={
        symptoms.length === 0 ? 'Only what they log shows here' : 'Shown at the strongest logged'
      }
      rows={symptoms.map(({ name, severity }) => ({
        label: name,
        trailing: <Badge label={getSeverityName(severity)} tone="luteal" />,
      }))}
    />
  );
}

/** The content of Partner view, and of the owner's preview of it. */
export function SharedDataCards({ sharedData }: { sharedData: SharedData }): ReactNode {
  const { phase, nextPeriod, periodDates, symptoms } = sharedData;
  return (
    <>
      {Object.keys(sharedData).length === 0 && (
        <EmptyCard
          illustration={lock}
          title="Nothing is shared right now"
          message="Whatever they choose to share will appear here."
        />
      )}
      {phase && <PhaseCard phase={phase} />}
      {nextPeriod !== undefined && <NextPeriodCard nextPeriod={nextPeriod} />}
      {periodDates && <PeriodDatesCard periodDates={periodDates} />}
      {symptoms && <SymptomsCard symptoms={symptoms} />}
      <SupportTips phase={phase} />
    </>
  );
}
