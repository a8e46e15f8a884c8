import { setIn, useField, useFormikContext, type FormikErrors } from 'formik';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { TextField, type TextFieldProps } from './text-field';

/** Returns the first message of each invalid field, in the shape of formik's `validate`. */
export function validateWithSchema<Values>(
  schema: z.ZodType,
  values: Values,
): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  const setError: (errors: FormikErrors<Values>, path: string, message: string) => typeof errors =
    setIn;
  return issues.reduceRight<FormikErrors<Values>>(
    (errors, issue) => setError(errors, issue.path.join('.'), issue.message),
    {},
  );
}

/** A TextField bound to the string field `name`. An empty field has no error before a submit. */
export function FormTextField({ name, ...props }: TextFieldProps & { name: string }): ReactNode {
  const [field, meta, helpers] = useField<string>(name);
  const { submitCount } = useFormikContext();
  const isErrorVisible = field.value !== '' || submitCount > 0;
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={(text) => void helpers.setValue(text)}
      error={props.error ?? (isErrorVisible ? meta.error : undefined)}
    />
  );
}
