import type { EntryTime } from '@pcos/core';
import { useField, useFormikContext } from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/card';
import { Chip, ChipScroller } from '../../ui/chip';
import { EntryTimeChips } from '../../ui/date-chips';
import { FormTextField } from '../../ui/form';
import { SaveButtons } from '../../ui/save-buttons';
import { Sheet, SheetBody } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { LockedDateHint } from './locked-date-hint';

export interface EntryDetails {
  time: EntryTime;
  note: string;
}

// In a sheet of its own, the field stays above the keyboard however long the form is.
function NoteSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Note" closeLabel="Close" onClose={onClose}>
      <SheetBody footer={<Button label="Done" onPress={onClose} />}>
        <FormTextField name="note" label="Anything to remember?" multiline autoFocus />
      </SheetBody>
    </Sheet>
  );
}

/** The date, time and note of an entry, above Save. */
export function EntryFooter({ onDelete }: { onDelete?: () => unknown }): ReactNode {
  const { values, errors, isValid, submitForm } = useFormikContext<EntryDetails>();
  const [, timeMeta, timeHelpers] = useField<EntryTime>('time');
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const hasNote = values.note.trim() !== '';
  return (
    <>
      <View style={{ marginHorizontal: -SCREEN_MARGIN, marginTop: -SPACING.sm }}>
        <Divider />
      </View>
      {hasNote && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {values.note}
        </Text>
      )}
      <ChipScroller>
        <EntryTimeChips value={values.time} onChange={timeHelpers.setValue} />
        <Chip
          label="Note"
          accessibilityLabel={hasNote ? 'Edit note' : 'Add a note'}
          icon={Pencil}
          onPress={() => setIsNoteOpen(true)}
        />
      </ChipScroller>
      <LockedDateHint date={values.time.localDate} />
      <FieldError message={timeMeta.error ?? errors.note} />
      <SaveButtons isSaveDisabled={!isValid} onSave={submitForm} onDelete={onDelete} />
      {isNoteOpen && <NoteSheet onClose={() => setIsNoteOpen(false)} />}
    </>
  );
}
