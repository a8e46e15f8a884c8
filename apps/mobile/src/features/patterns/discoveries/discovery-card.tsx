import type { Discovery } from '@pcos/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { formatRate, useUnitFormatter } from '../pattern-text';
import { AverageRange } from './average-range';
import { describeDiscovery } from './describe-discovery';
import { EvidenceSheet } from './evidence-sheet';
import { RateBars } from './rate-bars';

const ICON_SIZE = 16;

interface DiscoveryCardProps {
  discovery: Discovery;
  /** Tints the card and labels it, for the first discovery. */
  isFeatured?: boolean;
}

export function DiscoveryCard({ discovery, isFeatured = false }: DiscoveryCardProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, rates, note } = describeDiscovery(discovery, useUnitFormatter());
  const counts = rates.map((rate) => `${rate.label}: ${formatRate(rate)}`);
  return (
    <>
      <Touchable
        label={[title, ...counts, note].join('. ')}
        accessibilityHint="Shows the evidence"
        onPress={() => setIsOpen(true)}
      >
        <Card tone={isFeatured ? 'luteal' : undefined}>
          {isFeatured && (
            <Row>
              <Icon source={Sparkles} color="luteal" size={ICON_SIZE} />
              <Text variant="overline" color="luteal">
                Discovery
              </Text>
            </Row>
          )}
          <Text variant="section">{title}</Text>
          <RateBars rates={rates} trackColor={isFeatured ? 'surface' : 'surfaceMuted'} />
          {discovery.kind === 'average' && <AverageRange fact={discovery} />}
          <Row>
            <Column isFlexible>
              <Text variant="caption" color="textMuted">
                {note}
              </Text>
            </Column>
            <Icon source={ChevronRight} color="luteal" />
          </Row>
        </Card>
      </Touchable>
      {isOpen && <EvidenceSheet discovery={discovery} onClose={() => setIsOpen(false)} />}
    </>
  );
}
