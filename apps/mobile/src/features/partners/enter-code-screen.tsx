import {
  findLinkedCode,
  formatInviteCode,
  inviteCodeSchema,
  redeemInviteRequestSchema,
} from '@pcos/core';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { validateWithSchema } from '../../ui/form';
import { NavigationHeader, QuestionHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { SignInAgainButton } from '../sync-status';
import { describeError, REDEEM_MESSAGES } from './error-messages';
import { useRedeemInvite } from './use-follows';

export function EnterCodeScreen(): ReactNode {
  const redeemInvite = useRedeemInvite();
  const form = useFormik({
    initialValues: { code: '' },
    validate: (values) => validateWithSchema(redeemInviteRequestSchema, values),
    onSubmit({ code }) {
      if (redeemInvite.isPending) return;
      redeemInvite.mutate(inviteCodeSchema.parse(code), {
        onSuccess: ({ id }) =>
          router.dismissTo({ pathname: '/following', params: { followId: id } }),
      });
    },
  });
  // A code that is still being typed is too short, so its error waits for a submit.
  const validationError = form.submitCount > 0 ? form.errors.code : undefined;
  const { error, isPending } = redeemInvite;

  // Messaging apps copy a whole message, so a pasted invite is reduced to its code.
  function changeCode(text: string): void {
    const linkedCode = findLinkedCode(text);
    redeemInvite.reset();
    void form.setValues({ code: linkedCode === null ? text : formatInviteCode(linkedCode) });
  }

  return (
    <Screen
      header={<NavigationHeader title="" />}
      footer={<Button label="Accept invite" isLoading={isPending} onPress={form.submitForm} />}
    >
      <QuestionHeader
        title="Enter your invite code"
        hint="Type it, or paste the message they sent you. You'll see only what they choose to share, and they see nothing of yours."
      />
      <TextField
        label="Invite code"
        placeholder="XXXX-XXXX"
        value={form.values.code}
        onChangeText={changeCode}
        onSubmitEditing={() => void form.submitForm()}
        error={error ? describeError(error, REDEEM_MESSAGES) : validationError}
        editable={!isPending}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        autoFocus
      />
      <SignInAgainButton error={error} />
    </Screen>
  );
}
