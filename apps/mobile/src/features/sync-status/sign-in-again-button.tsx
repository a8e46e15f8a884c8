import type { ReactNode } from 'react';
import { useSession } from '../../account/session-context';
import { hasErrorCode } from '../../api/api-error';
import { TextButton } from '../../ui/button';

/** Renders nothing unless `error` says that the session has expired. */
export function SignInAgainButton({ error }: { error: unknown }): ReactNode {
  const { suspendSession } = useSession();
  if (!hasErrorCode(error, 'unauthorized')) return null;
  return <TextButton label="Sign in again" onPress={suspendSession} />;
}
