import {
  createCustomSymptomKey,
  customSymptomSchema,
  findSymptomKey,
  type CustomSymptom,
} from '@pcos/core';
import { useFormik } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useDeleteRecord, useWriteRecords } from '../../account/use-write-records';
import { useServices } from '../../services/services-context';
import { createSave } from '../../sync/record-write';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { FormTextField, validateWithSchema } from '../../ui/form';
import { FormSheet } from '../../ui/form-sheet';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';

interface CustomSymptomSheetProps {
  customSymptoms: CustomSymptom[];
  /** Receives the key of the added symptom, or of an existing one with the same name. */
  onAdded: (symptomKey: string) => unknown;
  onClose: () => void;
}

function CustomSymptomList({ customSymptoms }: { customSymptoms: CustomSymptom[] }): ReactNode {
  const deleteRecord = useDeleteRecord();
  if (customSymptoms.length === 0) return null;
  return (
    <>
      <ListCard>
        {customSymptoms.map((symptom) => (
          <ListRow
            key={symptom.id}
            title={symptom.name}
            trailing={
              <IconButton
                label={`Remove ${symptom.name}`}
                icon={Trash}
                color="textMuted"
                onPress={() => deleteRecord('customSymptom', symptom, `${symptom.name} removed`)}
              />
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        Removing one keeps the days on which you logged it.
      </Text>
    </>
  );
}

export function CustomSymptomSheet(props: CustomSymptomSheetProps): ReactNode {
  const { customSymptoms, onAdded, onClose } = props;
  const { createId } = useServices();
  const writeRecords = useWriteRecords();
  const [id] = useState(createId);
  const form = useFormik({
    initialValues: { id, name: '' },
    validate: (values) => validateWithSchema(customSymptomSchema, values),
    onSubmit: async (values) => {
      const symptom = customSymptomSchema.parse(values);
      const existingKey = findSymptomKey(symptom.name, customSymptoms);
      if (!existingKey && !(await writeRecords([createSave('customSymptom', symptom)]))) return;
      onAdded(existingKey ?? createCustomSymptomKey(symptom.name));
      onClose();
    },
  });
  return (
    <FormSheet
      title="Your own symptoms"
      form={form}
      footer={<Button label="Add symptom" onPress={form.submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        name="name"
        label="Name of the symptom"
        placeholder="In your own words"
        returnKeyType="done"
        onSubmitEditing={() => form.handleSubmit()}
        autoFocus
      />
      <CustomSymptomList customSymptoms={customSymptoms} />
    </FormSheet>
  );
}
