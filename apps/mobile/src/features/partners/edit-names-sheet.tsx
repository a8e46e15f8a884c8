import { linkSettingsSchema, type PartnerLink } from '@pcos/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { validateWithSchema } from '../../ui/form';
import { FormSheet } from '../../ui/form-sheet';
import { NameFields } from './name-fields';
import { RequestError } from './request-error';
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
    <FormSheet
      title="Names"
      form={form}
      footer={<Button label="Save" isLoading={isPending} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <NameFields />
      <RequestError error={error} />
    </FormSheet>
  );
}
