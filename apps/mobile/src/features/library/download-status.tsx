import bandage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import cloud from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useContent } from './use-content';

const FAILURE_STATES = {
  offline: {
    illustration: cloud,
    title: "You're offline",
    message: 'Connect once to download this. After that, it works without a connection.',
  },
  server_error: {
    illustration: bandage,
    title: "Couldn't download this",
    message: 'The problem is at our end. Try again in a moment.',
  },
};

/** Replaces content that is not cached: `skeleton` while it downloads, or why that failed. */
export function DownloadStatus({ skeleton }: { skeleton: ReactNode }): ReactNode {
  const { failure, retry } = useContent();
  if (failure !== null) {
    return <EmptyState {...FAILURE_STATES[failure]} action={{ label: 'Retry', onPress: retry }} />;
  }
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </Column>
  );
}
