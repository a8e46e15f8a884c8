import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

export function MethodSteps({ steps }: { steps: string[] }): ReactNode {
  return (
    <Card gap="lg" role="list">
      {steps.map((step, index) => (
        <Row key={step} accessible role="listitem" gap="md" align="flex-start">
          <Text variant="section" color="primary" style={{ minWidth: SPACING.lg, flexShrink: 0 }}>
            {index + 1}
          </Text>
          <Column isFlexible style={{ paddingTop: SPACING.xxs }}>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
