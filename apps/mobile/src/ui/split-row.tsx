import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { useHasLargeText } from './use-has-large-text';

/** Text with an accessory at its end. With large text, the accessory goes below. */
export function SplitRow(props: { trailing: ReactNode; children: ReactNode }): ReactNode {
  const isStacked = useHasLargeText();
  const Container = isStacked ? Column : Row;
  return (
    <Container align={isStacked ? 'flex-start' : 'center'}>
      <Column isFlexible={!isStacked}>{props.children}</Column>
      {props.trailing}
    </Container>
  );
}
