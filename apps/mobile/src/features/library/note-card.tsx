import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';

const ICON_SIZE = 16;

interface NoteCardProps {
  icon: IconSource;
  title: string;
  tone: Tone;
  text: string;
}

export function NoteCard({ icon, title, tone, text }: NoteCardProps): ReactNode {
  return (
    <Card tone={tone} gap="sm">
      <Row>
        <Icon source={icon} color={tone} size={ICON_SIZE} />
        <Text variant="overline" color={tone}>
          {title}
        </Text>
      </Row>
      <Text>{text}</Text>
    </Card>
  );
}
