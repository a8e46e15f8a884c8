import type { CalendarDate, LabResult } from '@pcos/core';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { createNotePreview } from '../../format/note-preview';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';

/** Opens a new result on `date`, by default today, or the editor of `recordId`. */
export function openLabResult(params: { date?: CalendarDate } | { recordId: string } = {}): void {
  router.navigate({ pathname: '/lab-result', params });
}

export function formatLabValue({ value, unit }: LabResult): string {
  return `${value} ${unit}`.trim();
}

export function LabResultRow({ result }: { result: LabResult }): ReactNode {
  const range = result.referenceRange && `lab's range ${result.referenceRange}`;
  const summary = [formatLabValue(result), range].filter(Boolean).join(' · ');
  return (
    <ListRow
      leading={<Tile tone="water" icon={FlaskConical} />}
      title={result.testName}
      subtitle={[summary, createNotePreview(result.note)].filter(Boolean).join('\n')}
      trailing={null}
      onPress={() => openLabResult({ recordId: result.id })}
    />
  );
}
