import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../../ui/chip';
import { EntryTimeChips } from '../../../ui/date-chips';
import { Overline } from '../../../ui/headers';
import { Column, Row } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';
import { LockedDateHint } from '../../logs';
import type { MealDraft } from './use-meal-draft';

export function MealDetails({ draft }: { draft: MealDraft }): ReactNode {
  const { editedMeal } = draft;
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const isNoteVisible = isNoteRequested || editedMeal.note !== '';
  return (
    <Column gap="sm">
      <Overline>When</Overline>
      <Row isWrapping>
        <EntryTimeChips value={editedMeal} onChange={draft.setEntryTime} />
        {!isNoteVisible && (
          <Chip label="Add a note" icon={Pencil} onPress={() => setIsNoteRequested(true)} />
        )}
      </Row>
      <LockedDateHint date={editedMeal.localDate} />
      {isNoteVisible && (
        <TextField
          label="Note"
          multiline
          autoFocus={isNoteRequested}
          value={editedMeal.note}
          onFocus={() => setIsNoteRequested(true)}
          onChangeText={draft.setNote}
        />
      )}
    </Column>
  );
}
