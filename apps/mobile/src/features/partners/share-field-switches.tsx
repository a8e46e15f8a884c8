import { shareFieldSchema, type ShareField } from '@pcos/core';
import { xor } from 'es-toolkit';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { TextButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { PreviewSheet } from './preview-sheet';
import { SHARE_FIELD_LABELS } from './share-field-labels';

interface ShareFieldSwitchesProps {
  shareFields: ShareField[];
  onChange: (shareFields: ShareField[]) => unknown;
}

export function ShareFieldSwitches({ shareFields, onChange }: ShareFieldSwitchesProps): ReactNode {
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  function openPreview(): void {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  return (
    <>
      <SectionHeader
        title="What they see"
        trailing={<TextButton label="Preview" icon={Eye} onPress={openPreview} />}
      />
      <ListCard>
        {shareFieldSchema.options.map((field) => {
          const { title, description, icon, tone } = SHARE_FIELD_LABELS[field];
          return (
            <SwitchRow
              key={field}
              title={title}
              subtitle={description}
              leading={<Tile tone={tone} icon={icon} />}
              isOn={shareFields.includes(field)}
              onChange={() => onChange(xor(shareFields, [field]))}
            />
          );
        })}
      </ListCard>
      <Text variant="caption" color="textMuted">
        {shareFields.length === 0 && 'With everything off, they see only general tips. '}
        Your notes, meals, weight, medicines and the reason for a pause are never shared.
      </Text>
      {isPreviewOpen && (
        <PreviewSheet shareFields={shareFields} onClose={() => setIsPreviewOpen(false)} />
      )}
    </>
  );
}
