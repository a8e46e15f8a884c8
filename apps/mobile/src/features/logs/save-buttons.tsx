import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SIZES } from '../../ui/tokens';

/** Submits the surrounding form. With `onDelete`, a Delete button stands beside Save. */
export function SaveButtons({ onDelete }: { onDelete?: () => unknown }): ReactNode {
  const { isValid, submitForm } = useFormikContext();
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
      <Button label="Save" isDisabled={!isValid} onPress={submitForm} style={{ flex: 1 }} />
    </Row>
  );
}
