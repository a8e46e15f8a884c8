import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { requestEmailCode } from '../../api/auth-api';
import { EmailAddressForm } from './email-address-form';
import { EmailCodeForm } from './email-code-form';
import { showSignInError, useAnonymousClient } from './use-sign-in';

export function EmailSignInScreen(): ReactNode {
  const client = useAnonymousClient();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sendCode = useMutation({
    mutationFn: (address: string) => requestEmailCode(client, address),
    onError: showSignInError,
    onSuccess(_response, address) {
      if (isCodeSent) toast.success('A new code is on its way');
      setEmail(address);
      setIsCodeSent(true);
    },
  });

  if (isCodeSent) {
    return (
      <EmailCodeForm
        email={email}
        onResend={() => sendCode.mutate(email)}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <EmailAddressForm
      initialEmail={email}
      isSending={sendCode.isPending}
      onSubmit={sendCode.mutate}
    />
  );
}
