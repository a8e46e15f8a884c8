import type { LogEntry } from '@pcos/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { createNotePreview } from '../../format/note-preview';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { describeLogEntry } from './describe-log-entry';
import { getLogTab, LOG_TABS } from './log-labels';
import { openLogSheet } from './open-log-sheet';

interface LogEntryRowProps {
  entry: LogEntry;
  /** Omits the tile, which the row of the entry's group already shows. */
  isInGroup?: boolean;
}

export function LogEntryRow({ entry, isInGroup = false }: LogEntryRowProps): ReactNode {
  const formatter = useFormatter();
  const { title, detail } = describeLogEntry(entry, useSettings(), formatter);
  const tab = getLogTab(entry.type);
  const { tone, icon } = LOG_TABS[tab];
  const summary = [formatter.formatTime(entry), detail].filter(Boolean).join(' · ');
  return (
    <ListRow
      leading={
        !isInGroup && <Tile tone={tone} icon={entry.type === 'no_symptoms' ? Check : icon} />
      }
      title={title}
      subtitle={[summary, createNotePreview(entry.note)].filter(Boolean).join('\n')}
      trailing={null}
      onPress={() => openLogSheet({ tab, recordId: entry.id })}
    />
  );
}
