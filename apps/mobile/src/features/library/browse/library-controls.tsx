import type { ReactNode } from 'react';
import { ChipScroller } from '../../../ui/chip';
import { Column } from '../../../ui/layout';
import { RadioChips } from '../../../ui/radio-chips';
import { SearchField } from '../../../ui/search-field';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { FilterChip } from './filter-chip';
import { SECTIONS, type LibraryBrowser } from './use-library-browser';

export function LibraryControls({ browser }: { browser: LibraryBrowser }): ReactNode {
  const { query, sectionId, filters } = browser;
  const hasLargeText = useHasLargeText();
  const sectionOptions = SECTIONS.map(({ id, label }) => {
    const matchCount = query.trim() === '' ? 0 : browser.listResults(id).length;
    return { value: id, label: matchCount > 0 ? `${label} · ${matchCount}` : label };
  });
  return (
    <Column gap="sm">
      <SearchField
        label="Search the Library"
        placeholder={hasLargeText ? 'Search' : 'Search recipes and routines'}
        value={query}
        onChangeText={browser.setQuery}
      />
      <RadioChips
        label="Section"
        isScrolling
        options={sectionOptions}
        value={sectionId}
        onChange={browser.setSectionId}
      />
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
