import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, IconButton } from './button';
import { Row } from './layout';
import { SIZES } from './tokens';

interface SaveButtonsProps {
  isSaveDisabled: boolean;
  onSave: () => unknown;
  /** Absent for a record that is not stored yet. */
  onDelete?: () => unknown;
}

/** The footer of an editor: Save, with Delete beside it for a stored record. */
export function SaveButtons({ isSaveDisabled, onSave, onDelete }: SaveButtonsProps): ReactNode {
  return (
    <Row>
      {onDelete && (
        <IconButton
          label="Delete"
          icon={Trash}
          color="menstrual"
          backgroundColor="menstrualContainer"
          onPress={onDelete}
          style={{ width: SIZES.button, height: SIZES.button }}
        />
      )}
      <Button label="Save" isDisabled={isSaveDisabled} onPress={onSave} style={{ flex: 1 }} />
    </Row>
  );
}
