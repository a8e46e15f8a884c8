import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../../services/services-context';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

/** Keeps the screen awake, because a cook's hands are not free to unlock the phone. */
export function MethodSteps({ steps }: { steps: string[] }): ReactNode {
  useFocusEffect(useServices().keepScreenAwake);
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
