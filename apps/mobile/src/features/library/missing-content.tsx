import compass from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { NavigationHeader } from '../../ui/headers';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { TYPOGRAPHY } from '../../ui/tokens';
import { LockedCard } from '../paywall';
import { DownloadStatus } from './download-status';
import type { LibraryItem } from './open-content';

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

function ItemSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={SKELETON_HEIGHT} />
      <Skeleton height={TYPOGRAPHY.title.lineHeight} width="70%" />
      <Skeleton height={TYPOGRAPHY.body.lineHeight} />
      <Skeleton height={TYPOGRAPHY.body.lineHeight} width="45%" />
      <Skeleton height={2 * SKELETON_HEIGHT} />
    </>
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
        <DownloadStatus skeleton={<ItemSkeleton />} />
      )}
    </Screen>
  );
}
