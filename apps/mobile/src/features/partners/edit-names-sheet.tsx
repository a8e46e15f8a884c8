import { linkSettingsSchema, type PartnerLink } from '@pcos/core';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { validateWithSchema } from '../../ui/form';
import { Sheet, SheetBody } from '../../ui/sheet';
import { FieldError } from '../../ui/text-field';
import { describeError } from './error-messages';
import { NameFields } from './name-fields';
import { useUpdateLink } from './use-links';

export function EditNamesSheet(props: { link: PartnerLink; onClose: () => void }): ReactNode {
  const { link, onClose } = props;
  const { mutate: updateLink, isPending, error } = useUpdateLink(link.id);
  const form = useFormik({
    initialValues: { partnerName: link.partnerName, ownerName: link.ownerName },
    validate: (names) => validateWithSchema(linkSettingsSchema.omit({ shareFields: true }), names),
    onSubmit: (names) => updateLink({ ...link, ...names }, { onSuccess: onClose }),
  });
  return (
    <Sheet title="Names" onClose={onClose}>
      <FormikProvider value={form}>
        <SheetBody footer={<Button label="Save" isLoading={isPending} onPress={form.submitForm} />}>
          <NameFields />
          {error && <FieldError message={describeError(error)} />}
        </SheetBody>
      </FormikProvider>
    </Sheet>
  );
}
