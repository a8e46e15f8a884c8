import type { ReactNode } from 'react';
import { Button, TextButton } from './button';
import { Card } from './card';
import { Illustration } from './illustration';
import { Column } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';

const MIN_ACTION_WIDTH = 160;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface EmptyStateProps {
  illustration: number;
  title: string;
  message?: string;
  action?: Action;
}

/** Fills a screen that is empty, locked, offline or failed. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      gap="md"
      style={{ flexGrow: 1, paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.md }}
    >
      <Illustration source={illustration} size={88} />
      <Text variant="section" role="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      )}
      {action && (
        <Button {...action} style={{ minWidth: MIN_ACTION_WIDTH, marginTop: SPACING.sm }} />
      )}
    </Column>
  );
}

/** Replaces one empty section of a screen. */
export function EmptyCard({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Card gap="xs" style={[{ alignItems: 'center' }, action && { paddingBottom: SPACING.xs }]}>
      <Illustration source={illustration} size={44} />
      <Text variant="bodyStrong" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" color="textMuted" isCentered>
          {message}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </Card>
  );
}
