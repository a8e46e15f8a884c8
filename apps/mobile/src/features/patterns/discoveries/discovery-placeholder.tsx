import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import bandage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import cloud from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { Column } from '../../../ui/layout';
import { Skeleton } from '../../../ui/skeleton';
import { CHECK_IN_ACTION } from '../check-in-action';
import type { DiscoveryState } from './use-discoveries';

const CARD_HEIGHT = 220;

const PLACEHOLDERS = {
  offline: {
    icon: CloudOff,
    tone: undefined,
    illustration: cloud,
    title: "You're offline",
    message: "Discoveries will appear when you're back online.",
  },
  failed: {
    icon: CircleAlert,
    tone: undefined,
    illustration: bandage,
    title: 'Something went wrong',
    message: "We couldn't load your discoveries.",
  },
  ready: {
    icon: Sparkles,
    tone: 'luteal',
    illustration: sparkles,
    title: 'No discoveries yet',
    message: 'Discoveries start in your first week of logging.',
  },
} as const;

interface DiscoveryPlaceholderProps {
  state: DiscoveryState;
  /** Fills a screen, instead of taking one line. */
  isFullScreen?: boolean;
}

/** Says why there is no discovery to show. */
export function DiscoveryPlaceholder({
  state,
  isFullScreen,
}: DiscoveryPlaceholderProps): ReactNode {
  if (state.status === 'loading') {
    return (
      <Column accessible role="progressbar" aria-label="Loading discoveries">
        <Skeleton height={CARD_HEIGHT} />
      </Column>
    );
  }
  const { icon, tone, illustration, title, message } = PLACEHOLDERS[state.status];
  const action = state.status === 'failed' ? { label: 'Retry', onPress: state.retry } : undefined;
  return isFullScreen ? (
    <EmptyState
      illustration={illustration}
      title={title}
      message={message}
      action={state.status === 'ready' ? CHECK_IN_ACTION : action}
    />
  ) : (
    <Banner icon={icon} tone={tone} message={message} action={action} />
  );
}
