import { findActivePause, type CycleRecords, type Pause } from '@pcos/core';
import { orderBy } from 'es-toolkit';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { useServices } from '../../services/services-context';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { PAUSE_NAMES } from './cycle-labels';
import { PauseSheet } from './pause-sheet';

export function PauseList({ records: { pauses, today } }: { records: CycleRecords }): ReactNode {
  const { createId } = useServices();
  const { formatDate } = useFormatter();
  const [editedPause, setEditedPause] = useState<Pause | null>(null);

  function describeDates({ startDate, endDate }: Pause): string {
    const start = formatDate(startDate, 'shortWithYear');
    return endDate === null
      ? `Since ${start}`
      : `${start} to ${formatDate(endDate, 'shortWithYear')}`;
  }

  return (
    <>
      <ListCard>
        {orderBy(pauses, ['startDate'], ['desc']).map((pause) => (
          <ListRow
            key={pause.id}
            leading={<Tile tone="luteal" icon={CirclePause} />}
            title={PAUSE_NAMES[pause.reason]}
            subtitle={describeDates(pause)}
            onPress={() => setEditedPause(pause)}
          />
        ))}
        <ListRow
          leading={<Tile tone="primary" icon={CirclePause} />}
          title={findActivePause(pauses, today) ? 'Add another pause' : 'Add a pause'}
          subtitle="For pregnancy, breastfeeding or hormonal contraception"
          onPress={() =>
            setEditedPause({
              id: createId(),
              reason: 'hormonal_contraception',
              startDate: today,
              endDate: null,
            })
          }
        />
      </ListCard>
      {editedPause && (
        <PauseSheet
          pause={editedPause}
          isStored={pauses.some(({ id }) => id === editedPause.id)}
          onClose={() => setEditedPause(null)}
        />
      )}
    </>
  );
}
