import type { CycleProfile, CycleStatus } from '@pcos/core';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

function describeDateMethod(status: CycleStatus, profile: CycleProfile): string {
  if (status.kind === 'own_range') {
    return 'Two of your last three cycles were over 90 days, so we show your own range and no date.';
  }
  if ('pause' in status) {
    return 'Predictions start again with your first period after the pause, and use only the cycles outside it.';
  }
  const lengthsDays = 'cycleDay' in status ? status.averagedLengthsDays : [];
  if (lengthsDays.length > 0) {
    return `Your last period's start, plus the average of your latest cycles (${lengthsDays.join(', ')} days). Cycles under 15 or over 90 days aren't averaged.`;
  }
  const startingRule = profile.isCycleLengthVariable
    ? `You told us that your cycle varies, so for now we count ${profile.cycleLengthDays} days from your last period's start and give a wide range.`
    : `Your last period's start, plus ${profile.cycleLengthDays} days from your cycle settings.`;
  return `${startingRule} After two cycles of 15 to 90 days, we use your own average.`;
}

export function PredictionMethod(props: { status: CycleStatus; profile: CycleProfile }): ReactNode {
  return (
    <ListCard>
      <ListRow title="The date" subtitle={describeDateMethod(props.status, props.profile)} />
      <ListRow
        title="The range"
        subtitle="About 8 in 10 periods should start inside it. It's wider when your cycles vary, and narrows as you log more."
      />
      <ListRow
        title="Phases"
        subtitle="Estimated by counting back from your next period, and hidden when that's too uncertain. They can't tell you whether you ovulated, so never rely on them as contraception."
      />
    </ListCard>
  );
}
