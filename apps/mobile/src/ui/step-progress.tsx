import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';
import { SIZES, SPACING } from './tokens';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  /** `null` shows no Back button. */
  onBack: (() => void) | null;
}

/** The header of a form that asks one question at a time. */
export function StepProgress({ stepIndex, stepCount, onBack }: StepProgressProps): ReactNode {
  const stepNumber = stepIndex + 1;
  return (
    <Row gap="md" style={{ minHeight: SIZES.touchTarget, marginTop: SPACING.sm }}>
      {onBack && (
        <IconButton
          label="Back"
          icon={ChevronLeft}
          onPress={onBack}
          style={{ marginHorizontal: -SPACING.md }}
        />
      )}
      <Column isFlexible>
        <ProgressBar label="Progress" progress={stepNumber / stepCount} />
      </Column>
      <Text variant="caption" color="textMuted">
        {stepNumber} of {stepCount}
      </Text>
    </Row>
  );
}
