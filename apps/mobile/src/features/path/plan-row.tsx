import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SPACING } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/use-has-large-text';

interface PlanRowProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  onPress: () => void;
  /** Controls with their own touch targets. */
  children: ReactNode;
}

/** A row that opens its content. With large text, its controls move to a line above the words. */
export function PlanRow({ leading, children, ...rowProps }: PlanRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  // The touch targets are wider than their icons, which line up with the edge of the card's content.
  const controls = (
    <Row gap="none" style={{ marginRight: -SPACING.sm }}>
      {children}
    </Row>
  );
  if (hasLargeText) {
    return (
      <Column style={{ paddingTop: SPACING.md }}>
        <Row justify="space-between" style={{ marginBottom: -SPACING.sm }}>
          {leading}
          {controls}
        </Row>
        <ListRow {...rowProps} trailing={null} />
      </Column>
    );
  }
  return (
    <Row gap="none">
      <Column isFlexible>
        <ListRow {...rowProps} leading={leading} trailing={null} />
      </Column>
      {controls}
    </Row>
  );
}
