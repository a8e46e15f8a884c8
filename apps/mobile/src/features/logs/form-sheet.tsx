import { FormikProvider, type FormikProps } from 'formik';
import { useState, type ReactNode } from 'react';
import { Sheet, SheetBody } from '../../ui/sheet';
import { DiscardChangesDialog } from '../../ui/use-leave-guard';

interface FormSheetProps<Values> {
  title: string;
  form: FormikProps<Values>;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet around a form. It asks before Cancel discards changes. */
export function FormSheet<Values>(props: FormSheetProps<Values>): ReactNode {
  const { title, form, footer, onClose, children } = props;
  const [isDiscardAsked, setIsDiscardAsked] = useState(false);
  const discardRequest = { confirm: onClose, cancel: () => setIsDiscardAsked(false) };
  return (
    <Sheet title={title} onClose={form.dirty ? () => setIsDiscardAsked(true) : onClose}>
      <FormikProvider value={form}>
        <SheetBody footer={footer}>{children}</SheetBody>
      </FormikProvider>
      <DiscardChangesDialog request={isDiscardAsked ? discardRequest : null} />
    </Sheet>
  );
}
