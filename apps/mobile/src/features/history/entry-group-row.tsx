import { formatTotalVolume, sumWaterMl, type LogEntry, type LogEntryOf } from '@pcos/core';
import { orderBy, uniq } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { LOG_TABS, LogEntryRow, type LogTab } from '../logs';

/** Aligns an entry's text with that of its group, after the tile. */
const ENTRY_INDENT = SIZES.touchTarget + SPACING.md;

interface EntryGroupRowProps {
  tab: LogTab;
  title: string;
  subtitle: string;
  entries: LogEntry[];
}

/** Summarises several entries of one date, and expands to show each. */
function EntryGroupRow({ tab, title, subtitle, entries }: EntryGroupRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { tone, icon } = LOG_TABS[tab];
  return (
    <>
      <Touchable
        label={`${title}, ${subtitle}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          leading={<Tile tone={tone} icon={icon} />}
          title={title}
          subtitle={subtitle}
          trailing={<Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
        />
      </Touchable>
      {isExpanded && (
        <Column style={{ paddingStart: ENTRY_INDENT }}>
          {orderBy(entries, ['loggedAt'], ['desc']).map((entry) => (
            <LogEntryRow key={entry.id} entry={entry} isInGroup />
          ))}
        </Column>
      )}
    </>
  );
}

export function WaterGroupRow({ entries }: { entries: LogEntryOf<'water'>[] }): ReactNode {
  const { volumeUnit } = useSettings();
  const { formatNumber } = useFormatter();
  const totalText = formatTotalVolume(sumWaterMl(entries), volumeUnit, formatNumber);
  const subtitle = `${totalText} · ${entries.length} drinks`;
  return <EntryGroupRow tab="water" title="Water" subtitle={subtitle} entries={entries} />;
}

export function DoseGroupRow({ entries }: { entries: LogEntryOf<'supplement'>[] }): ReactNode {
  const subtitle = uniq(entries.map(({ name }) => name))
    .sort()
    .map((name) => {
      const doseCount = entries.filter((entry) => entry.name === name).length;
      return doseCount === 1 ? name : `${name} ×${doseCount}`;
    })
    .join(', ');
  const title = `${entries.length} doses`;
  return <EntryGroupRow tab="supplement" title={title} subtitle={subtitle} entries={entries} />;
}
