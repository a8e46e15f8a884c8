import { getSymptomName, type Association, type Discovery, type Fact } from '@pcos/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../../format/format-count';
import { Card, ListCard } from '../../../ui/card';
import { Overline } from '../../../ui/headers';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet, SheetBody } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ChartCard } from '../chart-card';
import { METRIC_LABELS } from '../metric-labels';
import { formatDateRange, formatSymptomInSentence, useUnitFormatter } from '../pattern-text';
import { DayDots } from './day-dots';
import { describeDiscovery, labelContrast } from './describe-discovery';
import { RateBars } from './rate-bars';

function AssociationEvidence({ association }: { association: Association }): ReactNode {
  const formatter = useUnitFormatter();
  const { factor, halves, symptomKey, comparisonCount } = association;
  return (
    <>
      <Card>
        <DayDots
          rates={labelContrast(association, factor, formatter)}
          legend={`Filled dots had ${formatSymptomInSentence(symptomKey)}.`}
        />
      </Card>
      <ChartCard title="Earlier and later" subtitle="The same days, split in half">
        {halves.map((half) => (
          <Column key={half.startDate} gap="sm">
            <Overline>{formatDateRange(half, formatter)}</Overline>
            <RateBars rates={labelContrast(half, factor, formatter)} />
          </Column>
        ))}
      </ChartCard>
      <ChartCard
        title="How this was checked"
        finding={`We made ${formatCount(comparisonCount, 'comparison')} in your logs, using only days on which both things were logged. This one stood out even after allowing for that many tries, for symptoms that last several days, and for slow changes over months.`}
        footnote="It can still be chance, or something else may lie behind both. It isn't a diagnosis, but it may be worth mentioning at your next appointment."
      />
    </>
  );
}

function FactEvidence({ fact }: { fact: Fact }): ReactNode {
  const formatter = useUnitFormatter();
  if (fact.kind === 'average') {
    const { formatValue } = METRIC_LABELS[fact.metric];
    const rows = { 'Lowest day': fact.min, Average: fact.mean, 'Highest day': fact.max };
    return (
      <ListCard>
        {Object.entries(rows).map(([title, value]) => (
          <ListRow
            key={title}
            title={title}
            trailing={<Text>{formatValue(value, formatter)}</Text>}
          />
        ))}
      </ListCard>
    );
  }

  const isTopSymptom = fact.kind === 'top_symptom';
  const subject = isTopSymptom ? formatSymptomInSentence(fact.symptomKey) : 'no symptoms';
  const { rates } = describeDiscovery(fact, formatter);
  return (
    <>
      <Card>
        <DayDots rates={rates} legend={`Filled dots had ${subject}.`} />
      </Card>
      {isTopSymptom && fact.runnersUp.length > 0 && (
        <ChartCard title="Also logged">
          <RateBars
            rates={fact.runnersUp.map((rate) => ({
              ...rate,
              label: getSymptomName(rate.symptomKey),
            }))}
          />
        </ChartCard>
      )}
    </>
  );
}

export function EvidenceSheet(props: { discovery: Discovery; onClose: () => void }): ReactNode {
  const { discovery, onClose } = props;
  const { title, note } = describeDiscovery(discovery, useUnitFormatter());
  return (
    <Sheet title="The evidence" closeLabel="Done" onClose={onClose}>
      <SheetBody>
        <Column gap="xs">
          <Text variant="headline">{title}</Text>
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        </Column>
        {discovery.kind === 'association' ? (
          <AssociationEvidence association={discovery} />
        ) : (
          <FactEvidence fact={discovery} />
        )}
      </SheetBody>
    </Sheet>
  );
}
