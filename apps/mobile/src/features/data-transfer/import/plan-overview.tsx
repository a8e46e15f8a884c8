import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { TextButton } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headers';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import type { PlanRow, PlanSections } from './describe-plan';

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_PAGE = 50;

const SECTIONS = [
  { key: 'added', title: 'To add', tone: 'primary' },
  { key: 'merged', title: 'To merge', tone: 'luteal' },
  { key: 'skipped', title: 'To skip', tone: 'meal' },
] as const;

function SectionRows({ title, rows }: { title: string; rows: PlanRow[] }): ReactNode {
  const { formatNumber } = useFormatter();
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {rows.slice(0, visibleRowCount).map(({ count, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            trailing={count !== undefined && <Text color="textMuted">{formatNumber(count)}</Text>}
          />
        ))}
        {rows.length > visibleRowCount && (
          <TextButton
            label="Show more"
            accessibilityLabel={`Show more ${title.toLowerCase()}`}
            onPress={() => setVisibleRowCount(visibleRowCount + ROWS_PER_PAGE)}
          />
        )}
      </ListCard>
    </>
  );
}

/** The three totals, then `children`, then the rows behind each total. */
export function PlanOverview(props: { sections: PlanSections; children: ReactNode }): ReactNode {
  const { sections } = props;
  const { formatNumber } = useFormatter();
  return (
    <>
      <Row align="stretch">
        {SECTIONS.map(({ key, title, tone }) => (
          <Card
            key={key}
            accessible
            aria-label={`${title}: ${sections[key].count}`}
            tone={tone}
            gap="none"
            style={{ flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xs }}
          >
            <Text variant="section" color={tone} numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(sections[key].count)}
            </Text>
            <Text variant="captionStrong" isCentered>
              {title}
            </Text>
          </Card>
        ))}
      </Row>
      {props.children}
      {SECTIONS.map(({ key, title }) => (
        <SectionRows key={key} title={title} rows={sections[key].rows} />
      ))}
    </>
  );
}
