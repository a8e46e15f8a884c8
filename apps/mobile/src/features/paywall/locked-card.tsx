import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { openPaywall, type PaywallPlacement } from './open-paywall';

interface LockedCardProps {
  placement: PaywallPlacement;
  title: string;
  message: string;
}

/** Replaces a section that the user has no entitlement for. */
export function LockedCard({ placement, title, message }: LockedCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Tile tone="primary" icon={Lock} />
        <Column isFlexible gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      <Button
        label="See plans"
        accessibilityLabel={`See plans: ${title}`}
        variant="tonal"
        isCompact
        onPress={() => openPaywall(placement)}
      />
    </Card>
  );
}
