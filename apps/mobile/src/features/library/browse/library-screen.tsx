import type { Catalogue } from '@pcos/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TabHeader } from '../../../ui/headers';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Skeleton } from '../../../ui/skeleton';
import { SCREEN_MARGIN, SIZES, SPACING } from '../../../ui/tokens';
import { DownloadStatus } from '../download-status';
import { useContent } from '../use-content';
import { useIsLocked } from '../use-is-locked';
import { ItemCard } from './item-card';
import { LibraryControls } from './library-controls';
import { NoResults } from './no-results';
import { useLibraryBrowser } from './use-library-browser';

/** On a narrower screen, or with larger text, the grid has one column. */
const MIN_TWO_COLUMN_WIDTH = 290;
const INITIAL_ROW_COUNT = 4;
const CARD_SKELETON_HEIGHT = 200;
const CELL_PADDING = SPACING.md / 2;

function GridSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={SIZES.button} />
      {range(INITIAL_ROW_COUNT).map((rowIndex) => (
        <Row key={rowIndex} justify="space-between">
          <Skeleton height={CARD_SKELETON_HEIGHT} width="48%" />
          <Skeleton height={CARD_SKELETON_HEIGHT} width="48%" />
        </Row>
      ))}
    </>
  );
}

function LibraryGrid({ catalogue }: { catalogue: Catalogue }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  const browser = useLibraryBrowser(catalogue);
  const isLocked = useIsLocked('library');
  return (
    <FlatList
      key={columnCount}
      data={browser.listResults(browser.sectionId)}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columnCount}%`, padding: CELL_PADDING }}>
          <ItemCard item={item} isLocked={isLocked(item)} />
        </View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <TabHeader title="Library" />
          <LibraryControls browser={browser} />
        </Column>
      }
      ListEmptyComponent={<NoResults browser={browser} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

export function LibraryScreen(): ReactNode {
  const { catalogue } = useContent();
  if (catalogue === null) {
    return (
      <Screen>
        <TabHeader title="Library" />
        <DownloadStatus skeleton={<GridSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <LibraryGrid catalogue={catalogue} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN - CELL_PADDING,
    paddingBottom: SCREEN_MARGIN,
  },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.xs },
});
