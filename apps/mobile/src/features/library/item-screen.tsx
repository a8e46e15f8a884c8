import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { NavigationHeader, Overline } from '../../ui/headers';
import { Icon, type IconSource } from '../../ui/icon';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { CONTENT_ARTWORK } from './content-artwork';
import { FavouriteButton } from './favourite-button';
import type { LibraryItem } from './open-content';

const ILLUSTRATION_SIZE = 96;
const FACT_ICON_SIZE = 16;

interface ItemScreenProps {
  item: LibraryItem;
  overline: string;
  facts: { icon: IconSource; text: string }[];
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen of one item: its picture and teaser above `children`. */
export function ItemScreen({
  item,
  overline,
  facts,
  footer,
  children,
}: ItemScreenProps): ReactNode {
  const { illustration, tone } = CONTENT_ARTWORK[item.illustration];
  return (
    <Screen
      header={<NavigationHeader title="" trailing={<FavouriteButton item={item} />} />}
      footer={footer}
    >
      <Card tone={tone} style={{ alignItems: 'center', paddingVertical: SPACING.xxl }}>
        <Illustration source={illustration} size={ILLUSTRATION_SIZE} />
      </Card>
      <Column gap="xs" style={{ paddingTop: SPACING.xs }}>
        <Overline>{overline}</Overline>
        <Text variant="title" role="heading">
          {item.title}
        </Text>
        <Text color="textMuted">{item.summary}</Text>
      </Column>
      <Row isWrapping style={{ columnGap: SPACING.lg }}>
        {facts.map(({ icon, text }) => (
          <Row key={text} gap="xs">
            <Icon source={icon} color="primary" size={FACT_ICON_SIZE} />
            <Text variant="label">{text}</Text>
          </Row>
        ))}
      </Row>
      {children}
    </Screen>
  );
}
