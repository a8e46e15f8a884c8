import type { ReactNode } from 'react';
import { FieldError } from '../../ui/text-field';
import { SignInAgainButton } from '../sync-status';
import { describeError, type MessagesByCode } from './error-messages';

export function RequestError(props: { error: Error | null; messages?: MessagesByCode }): ReactNode {
  const { error, messages } = props;
  if (error === null) return null;
  return (
    <>
      <FieldError message={describeError(error, messages)} />
      <SignInAgainButton error={error} />
    </>
  );
}
