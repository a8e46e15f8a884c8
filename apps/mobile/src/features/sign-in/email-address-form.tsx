import { emailCodeRequestSchema } from '@pcos/core';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { validateWithSchema } from '../../ui/form';
import { NavigationHeader, QuestionHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';

interface EmailAddressFormProps {
  initialEmail: string;
  isSending: boolean;
  onSubmit: (email: string) => void;
}

export function EmailAddressForm(props: EmailAddressFormProps): ReactNode {
  const form = useFormik({
    initialValues: { email: props.initialEmail },
    validate: (values) => validateWithSchema(emailCodeRequestSchema, values),
    onSubmit: (values) => props.onSubmit(emailCodeRequestSchema.parse(values).email),
  });
  return (
    <Screen
      header={<NavigationHeader title="" />}
      footer={<Button label="Send code" isLoading={props.isSending} onPress={form.submitForm} />}
    >
      <QuestionHeader
        title="What's your email?"
        hint="We'll send you a code. No password needed."
      />
      <TextField
        label="Email"
        value={form.values.email}
        onChangeText={form.handleChange('email')}
        onSubmitEditing={() => form.handleSubmit()}
        error={form.submitCount > 0 ? form.errors.email : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Screen>
  );
}
