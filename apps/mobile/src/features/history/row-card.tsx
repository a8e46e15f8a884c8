import { Fragment, type ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import type { HistoryRow } from './history-row';

export function RowCard({ rows }: { rows: HistoryRow[] }): ReactNode {
  return (
    <ListCard>
      {rows.map((row) => (
        <Fragment key={row.key}>{row.content}</Fragment>
      ))}
    </ListCard>
  );
}
