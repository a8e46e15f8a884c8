import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';

interface QuestionCardProps {
  title: string;
  hint: string;
  /** The answers, as chips. */
  children: ReactNode;
}

export function QuestionCard({ title, hint, children }: QuestionCardProps): ReactNode {
  return (
    <Card tone="meal">
      <Column gap="xxs">
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </Column>
      <Row isWrapping>{children}</Row>
    </Card>
  );
}
