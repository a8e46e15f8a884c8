import crescentMoon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import teacup from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import sun from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import sunBehindCloud from '@lobehub/fluent-emoji-3d/assets/26c5.webp';
import type { CyclePhase } from '@pcos/core';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Overline } from '../../ui/headers';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { SHARE_FIELD_LABELS } from './share-field-labels';

interface PhaseDescription {
  title: string;
  explanation: string;
  illustration: number;
  tone: Tone;
}

/** Worded for a partner, who may not know the names of the phases. */
const PHASE_DESCRIPTIONS: Record<CyclePhase, PhaseDescription> = {
  menstrual: {
    title: 'On their period',
    explanation: 'The bleeding days at the start of a cycle.',
    illustration: teacup,
    tone: 'menstrual',
  },
  follicular: {
    title: 'Likely follicular',
    explanation: 'The stretch after a period, which can be long with PCOS.',
    illustration: seedling,
    tone: 'primary',
  },
  ovulatory: {
    title: 'Likely mid-cycle',
    explanation: 'An estimate from dates alone, not a sign of ovulation.',
    illustration: sun,
    tone: 'meal',
  },
  luteal: {
    title: 'Likely luteal',
    explanation: 'The last part of a cycle, before a period.',
    illustration: crescentMoon,
    tone: 'luteal',
  },
  unknown: {
    title: 'Phase unclear',
    explanation: "There's no estimate right now, which is common with PCOS.",
    illustration: sunBehindCloud,
    tone: 'water',
  },
};

export function PhaseCard({ phase }: { phase: CyclePhase }): ReactNode {
  const { title, explanation, illustration, tone } = PHASE_DESCRIPTIONS[phase];
  const hasLargeText = useHasLargeText();
  return (
    <Card tone={tone}>
      <Row gap="md">
        <Column isFlexible gap="xs">
          <Overline>{SHARE_FIELD_LABELS.phase.title}</Overline>
          <Text variant="section" color={tone}>
            {title}
          </Text>
          <Text variant="caption">{explanation}</Text>
        </Column>
        {!hasLargeText && <Illustration source={illustration} size={72} />}
      </Row>
    </Card>
  );
}
