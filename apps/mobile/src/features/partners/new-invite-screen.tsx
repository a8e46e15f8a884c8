import { linkSettingsSchema, type LinkSettings, type PartnerLink } from '@pcos/core';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { validateWithSchema } from '../../ui/form';
import { NavigationHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { FieldError } from '../../ui/text-field';
import { DiscardChangesDialog, useLeaveGuard } from '../../ui/use-leave-guard';
import { describeError, INVITE_MESSAGES } from './error-messages';
import { LinkDetails } from './link-screen';
import { NameFields } from './name-fields';
import { ShareFieldSwitches } from './share-field-switches';
import { useCreateInvite, useLinks } from './use-links';

interface InviteFormProps {
  initialOwnerName: string;
  onCreated: (link: PartnerLink) => void;
}

function InviteForm({ initialOwnerName, onCreated }: InviteFormProps): ReactNode {
  const createInvite = useCreateInvite();
  const [initialValues] = useState<LinkSettings>({
    partnerName: '',
    ownerName: initialOwnerName,
    shareFields: [],
  });
  const form = useFormik({
    initialValues,
    validate: (values) => validateWithSchema(linkSettingsSchema, values),
    onSubmit: (values) => createInvite.mutate(values, { onSuccess: onCreated }),
  });
  const leaveGuard = useLeaveGuard(form.dirty);
  const { error, isPending } = createInvite;

  return (
    <FormikProvider value={form}>
      <Screen
        header={<NavigationHeader title="New invite" />}
        footer={
          <>
            {error && <FieldError message={describeError(error, INVITE_MESSAGES)} />}
            <Button label="Create invite" isLoading={isPending} onPress={form.submitForm} />
          </>
        }
      >
        <NameFields />
        <ShareFieldSwitches
          shareFields={form.values.shareFields}
          onChange={(shareFields) => form.setFieldValue('shareFields', shareFields)}
        />
      </Screen>
      <DiscardChangesDialog request={leaveGuard.request} />
    </FormikProvider>
  );
}

export function NewInviteScreen(): ReactNode {
  const { data: links } = useLinks();
  const [createdLinkId, setCreatedLinkId] = useState<string | null>(null);
  if (createdLinkId !== null) return <LinkDetails linkId={createdLinkId} />;
  return (
    <InviteForm
      initialOwnerName={links?.at(-1)?.ownerName ?? ''}
      onCreated={(link) => setCreatedLinkId(link.id)}
    />
  );
}
