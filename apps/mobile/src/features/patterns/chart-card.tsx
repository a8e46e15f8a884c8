import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';

interface ChartCardProps {
  title: string;
  /** What the chart measures. */
  subtitle?: string;
  /** What the data says, in a sentence. */
  finding?: string;
  trailing?: ReactNode;
  footnote?: string;
  children?: ReactNode;
}

export function ChartCard(props: ChartCardProps): ReactNode {
  const { title, subtitle, finding, trailing, footnote, children } = props;
  return (
    <Card>
      <SplitRow trailing={trailing}>
        <Column gap="xxs">
          <Text variant="headline" role="heading">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
      </SplitRow>
      {finding !== undefined && <Text>{finding}</Text>}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      )}
    </Card>
  );
}
