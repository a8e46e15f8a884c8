import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Chip, ChipScroller } from '../../../ui/chip';
import { Column } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { FilterChip } from './filter-chip';
import { SECTIONS, type LibraryBrowser } from './use-library-browser';

export function LibraryControls({ browser }: { browser: LibraryBrowser }): ReactNode {
  const { query, sectionId, filters } = browser;
  const isSearching = query.trim() !== '';
  return (
    <Column gap="sm">
      <TextField
        label="Search the Library"
        isLabelHidden
        icon={Search}
        placeholder="Search the Library"
        value={query}
        onChangeText={browser.setQuery}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      <ChipScroller>
        {SECTIONS.map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            label={isSearching ? `${label} · ${browser.listResults(id).length}` : label}
            isSelected={id === sectionId}
            onPress={() => browser.setSectionId(id)}
          />
        ))}
      </ChipScroller>
      {filters.length > 0 && (
        <ChipScroller key={sectionId}>
          {filters.map(({ label, isSelected }) => (
            <FilterChip
              key={label}
              label={label}
              isSelected={isSelected}
              onPress={() => browser.selectFilters([label], !isSelected)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}
