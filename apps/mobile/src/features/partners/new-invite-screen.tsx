import { linkSettingsSchema, type LinkSettings, type PartnerLink } from '@pcos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { validateWithSchema } from '../../ui/form';
import { NavigationHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { DiscardChangesDialog, useLeaveGuard } from '../../ui/use-leave-guard';
import { INVITE_MESSAGES } from './error-messages';
import { LinkScreen } from './link-screen';
import { NameFields } from './name-fields';
import { RequestError } from './request-error';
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
            <RequestError error={error} messages={INVITE_MESSAGES} />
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

/** Replaces the form with the created invite, so that Back returns to the list. */
export function NewInviteScreen(): ReactNode {
  const { data: links } = useLinks();
  const { linkId } = useLocalSearchParams<{ linkId?: string }>();
  if (linkId !== undefined) return <LinkScreen />;
  return (
    <InviteForm
      initialOwnerName={links?.at(-1)?.ownerName ?? ''}
      onCreated={(link) => router.setParams({ linkId: link.id })}
    />
  );
}
