import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader, Overline } from '../../ui/headers';
import { Icon, type IconSource } from '../../ui/icon';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { LockedCard } from '../paywall';
import { CONTENT_ARTWORK } from './content-artwork';
import { DownloadStatus } from './download-status';
import { FavouriteButton } from './favourite-button';
import type { LibraryItem } from './open-content';

const ILLUSTRATION_SIZE = 96;
const FACT_ICON_SIZE = 16;
const SKELETON_HEIGHT = 160;

const LOCKED_CARDS = {
  recipe: {
    placement: 'premium_content',
    title: 'This recipe comes with Premium',
    message: 'Get the ingredients and method for this and every other recipe.',
  },
  routine: {
    placement: 'premium_content',
    title: 'This routine comes with Premium',
    message: 'Get the steps and timer for this and every other routine.',
  },
  lesson: {
    placement: 'open_path',
    title: 'Lessons come with Path',
    message: 'Short reads that name their sources, as part of a plan built around your goals.',
  },
} as const;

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

/** Replaces a body that is locked, or unlocked and not downloaded yet. */
export function MissingBody({
  item,
  isLocked,
}: {
  item: LibraryItem;
  isLocked: boolean;
}): ReactNode {
  if (isLocked) return <LockedCard {...LOCKED_CARDS[item.kind]} />;
  return <DownloadStatus skeleton={<Skeleton height={SKELETON_HEIGHT} />} />;
}

/** The screen of an item that the content lacks, or that is not downloaded yet. */
export function MissingItemScreen({ isRemoved }: { isRemoved: boolean }): ReactNode {
  return (
    <Screen header={<NavigationHeader title="" />}>
      {isRemoved ? (
        <EmptyState
          illustration={compass}
          title="This isn't available"
          message="It may have been taken out of the Library."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <DownloadStatus skeleton={<Skeleton height={SKELETON_HEIGHT} />} />
      )}
    </Screen>
  );
}
