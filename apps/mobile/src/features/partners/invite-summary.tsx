import loveLetter from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import type { ReactNode } from 'react';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

export function InviteSummary({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column justify="center" gap="xl" style={{ flexGrow: 1, paddingTop: SPACING.xl }}>
      <Column align="center" gap="md">
        <Illustration source={loveLetter} size={88} />
        <Text variant="title" role="heading" isCentered>
          You've been invited
        </Text>
        <Text color="textMuted" isCentered>
          Someone would like to share part of their cycle with you, along with ways to support them.
        </Text>
      </Column>
      {children}
    </Column>
  );
}
