import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error';
import { Button, TextButton } from '../../ui/button';
import { NavigationHeader, QuestionHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showSignInError, useSignIn } from './use-sign-in';

interface EmailCodeFormProps {
  email: string;
  isResending: boolean;
  onResend: () => void;
  onBack: () => void;
}

export function EmailCodeForm(props: EmailCodeFormProps): ReactNode {
  const { email, isResending, onResend, onBack } = props;
  const [code, setCode] = useState('');
  const signIn = useSignIn((error) => {
    if (!hasErrorCode(error, 'invalid_credential')) showSignInError(error);
  });
  const isCodeWrong = hasErrorCode(signIn.error, 'invalid_credential');

  function submitCode(digits: string): void {
    signIn.mutate(() => Promise.resolve({ provider: 'email', email, code: digits }));
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    if (digits === code || signIn.isPending) return;
    setCode(digits);
    if (digits.length === EMAIL_CODE_LENGTH) submitCode(digits);
    else signIn.reset();
  }

  return (
    <Screen
      header={<NavigationHeader title="" onBack={onBack} />}
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <QuestionHeader
        title="Check your inbox"
        hint={`We sent a code to ${email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <TextField
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={changeCode}
        error={isCodeWrong ? "That code isn't right, or it has expired" : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <TextButton label="Send a new code" isDisabled={isResending} onPress={onResend} />
    </Screen>
  );
}
