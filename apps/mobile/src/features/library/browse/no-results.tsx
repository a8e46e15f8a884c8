import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import type { ReactNode } from 'react';
import { EmptyState, type Action } from '../../../ui/empty-state';
import { CONTENT_ARTWORK } from '../content-artwork';
import { SECTIONS, type LibraryBrowser } from './use-library-browser';

function getRecovery(browser: LibraryBrowser): { message: string; action: Action } {
  const selectedLabels = browser.filters
    .filter(({ isSelected }) => isSelected)
    .map(({ label }) => label);
  const otherSection = SECTIONS.find(({ id }) => browser.listResults(id).length > 0);
  if (browser.query.trim() !== '' && otherSection) {
    const name = otherSection.label.toLowerCase();
    return {
      message: `Your search does match some ${name}.`,
      action: { label: `Show ${name}`, onPress: () => browser.setSectionId(otherSection.id) },
    };
  }
  if (selectedLabels.length > 0) {
    return {
      message: `You are filtering by ${selectedLabels.join(', ')}.`,
      action: {
        label: 'Clear filters',
        onPress: () => browser.selectFilters(selectedLabels, false),
      },
    };
  }
  return {
    message: 'Try an ingredient, a cuisine or a kind of movement.',
    action: { label: 'Clear search', onPress: () => browser.setQuery('') },
  };
}

export function NoResults({ browser }: { browser: LibraryBrowser }): ReactNode {
  if (browser.sectionId === 'favourite' && browser.query.trim() === '') {
    return (
      <EmptyState
        illustration={CONTENT_ARTWORK.heart.illustration}
        title="No favourites yet"
        message="Tap the heart on anything that you'd like to come back to."
        action={{ label: 'Browse recipes', onPress: () => browser.setSectionId('recipe') }}
      />
    );
  }
  return (
    <EmptyState illustration={magnifier} title="Nothing here matches" {...getRecovery(browser)} />
  );
}
