import { FormikProvider, type FormikProps } from 'formik';
import { useState, type ReactNode } from 'react';
import { Sheet, SheetBody } from './sheet';
import { DiscardChangesDialog } from './use-leave-guard';

interface EditorSheetProps {
  title: string;
  hasUnsavedChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks before closing discards its changes. */
export function EditorSheet(props: EditorSheetProps): ReactNode {
  const { title, hasUnsavedChanges, onClose, children } = props;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const discardRequest = { confirm: onClose, cancel: () => setIsDialogOpen(false) };
  return (
    <Sheet title={title} onClose={hasUnsavedChanges ? () => setIsDialogOpen(true) : onClose}>
      {children}
      <DiscardChangesDialog request={isDialogOpen ? discardRequest : null} />
    </Sheet>
  );
}

interface FormSheetProps<Values> extends Omit<EditorSheetProps, 'hasUnsavedChanges'> {
  form: FormikProps<Values>;
  footer: ReactNode;
}

/** An EditorSheet whose fields bind to `form` through formik's context. */
export function FormSheet<Values>(props: FormSheetProps<Values>): ReactNode {
  const { title, form, footer, onClose, children } = props;
  return (
    <EditorSheet title={title} hasUnsavedChanges={form.dirty} onClose={onClose}>
      <FormikProvider value={form}>
        <SheetBody footer={footer}>{children}</SheetBody>
      </FormikProvider>
    </EditorSheet>
  );
}
