import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { requestEmailCode } from '../../api/auth-api';
import { useAndroidBack } from '../../ui/use-android-back';
import { EmailAddressForm } from './email-address-form';
import { EmailCodeForm } from './email-code-form';
import { showSignInError, useAnonymousClient } from './use-sign-in';

export function EmailSignInScreen(): ReactNode {
  const client = useAnonymousClient();
  const [email, setEmail] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const isCodeSent = sentCodeCount > 0;
  const codeRequest = useMutation({
    mutationFn: (address: string) => requestEmailCode(client, address),
    onError: showSignInError,
    onSuccess(_response, address) {
      if (isCodeSent) toast.success('A new code is on its way');
      setEmail(address);
      setSentCodeCount((count) => count + 1);
    },
  });
  const showAddressForm = (): void => setSentCodeCount(0);
  useAndroidBack(isCodeSent ? showAddressForm : null);

  if (isCodeSent) {
    // The key clears the previous code and its error.
    return (
      <EmailCodeForm
        key={sentCodeCount}
        email={email}
        isResending={codeRequest.isPending}
        onResend={() => codeRequest.mutate(email)}
        onBack={showAddressForm}
      />
    );
  }
  return (
    <EmailAddressForm
      initialEmail={email}
      isSending={codeRequest.isPending}
      onSubmit={codeRequest.mutate}
    />
  );
}
