import { formatTotalVolume, sumWaterMl, type LogEntryOf } from '@pcos/core';
import { orderBy } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { LOG_TABS, LogEntryRow } from '../logs';

/** The total of a day with several drinks. It expands to the single entries. */
export function WaterRow({ entries }: { entries: LogEntryOf<'water'>[] }): ReactNode {
  const { volumeUnit } = useSettings();
  const { formatNumber } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const totalText = formatTotalVolume(sumWaterMl(entries), volumeUnit, formatNumber);
  const subtitle = `${totalText} · ${entries.length} drinks`;
  return (
    <>
      <Touchable
        label={`Water, ${subtitle}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          leading={<Tile tone="water" icon={LOG_TABS.water.icon} />}
          title="Water"
          subtitle={subtitle}
          trailing={<Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
        />
      </Touchable>
      {isExpanded && (
        <Column style={{ paddingLeft: SPACING.xl }}>
          {orderBy(entries, ['loggedAt'], ['desc']).map((entry) => (
            <LogEntryRow key={entry.id} entry={entry} />
          ))}
        </Column>
      )}
    </>
  );
}
