import { formatInviteCode } from '@pcos/core';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Overline } from '../../ui/headers';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

export function InviteCodeCard({ code, caption }: { code: string; caption: string }): ReactNode {
  return (
    <Card tone="primary" gap="xs" style={{ alignItems: 'center', paddingVertical: SPACING.xl }}>
      <Overline>Invite code</Overline>
      <Text
        variant="title"
        color="primary"
        isCentered
        selectable
        aria-label={code.split('').join(' ')}
      >
        {formatInviteCode(code)}
      </Text>
      <Text variant="caption" isCentered>
        {caption}
      </Text>
    </Card>
  );
}
