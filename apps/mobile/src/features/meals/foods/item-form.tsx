import type { MealItem } from '@pcos/core';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { Button } from '../../../ui/button';
import { FormTextField } from '../../../ui/form';
import { Row } from '../../../ui/layout';
import { SheetBody } from '../../../ui/sheet';
import { SwitchRow } from '../../../ui/switch-row';
import { FieldError } from '../../../ui/text-field';
import { createFormValues, getFormItem, validateFormValues } from './item-form-values';
import { NutrientFields } from './nutrient-fields';
import { PortionField } from './portion-field';

interface ItemFormProps {
  item: MealItem;
  isScaledByPortion: boolean;
  submitLabel: string;
  /** Chips above the fields. */
  actions?: ReactNode;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (item: MealItem, isSavedAsCustomFood: boolean) => Promise<void>;
}

/** The name, weight and nutrients of one food, as the body of a sheet. */
export function ItemForm(props: ItemFormProps): ReactNode {
  const { item, isScaledByPortion, onDirtyChange, onSubmit } = props;
  const formatter = useFormatter();
  const [initialValues] = useState(() => createFormValues(item, isScaledByPortion, formatter));
  const form = useFormik({
    initialValues,
    validate: validateFormValues,
    onSubmit: (values) => onSubmit(getFormItem(values), values.isSavedAsCustomFood),
  });
  useEffect(() => {
    onDirtyChange(form.dirty);
    return () => onDirtyChange(false);
  }, [form.dirty, onDirtyChange]);

  const isTypedFood = item.foodId === null || (isScaledByPortion && form.values.name !== item.name);
  const hasFailedSubmit = form.submitCount > 0 && !form.isValid;
  const footer = (
    <>
      <FieldError message={hasFailedSubmit ? 'Check the marked fields above' : undefined} />
      <Button label={props.submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <SheetBody footer={footer}>
        {props.actions && <Row isWrapping>{props.actions}</Row>}
        <FormTextField name="name" label="Name" autoFocus={item.name === ''} />
        <PortionField />
        <NutrientFields />
        {isTypedFood && (
          <SwitchRow
            title="Save to my foods"
            subtitle="Find it in search next time"
            isOn={form.values.isSavedAsCustomFood}
            onChange={(isOn) => form.setFieldValue('isSavedAsCustomFood', isOn)}
          />
        )}
      </SheetBody>
    </FormikProvider>
  );
}
