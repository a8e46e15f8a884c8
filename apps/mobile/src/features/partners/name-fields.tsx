import type { ReactNode } from 'react';
import { FormTextField } from '../../ui/form';

/** The two names of a Formik form whose values are LinkSettings. */
export function NameFields(): ReactNode {
  return (
    <>
      <FormTextField
        name="partnerName"
        label="Their name"
        placeholder="Only you see this"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        name="ownerName"
        label="Your name"
        placeholder="As they'll see it"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}
