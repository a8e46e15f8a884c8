import { listCareNotices, type CareNotice, type CycleRecords } from '@pcos/core';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAccount } from '../../account/account-context';
import { saveLocalValue, useLocalValue } from '../../account/use-local-value';
import type { LocalValue } from '../../storage/local-values';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

const DISMISSED_KEYS: LocalValue<string[]> = {
  key: 'dismissedCareNotices',
  schema: z.array(z.string()),
  defaultValue: [],
};

function describeNotice({ kind, dayCount }: CareNotice): { title: string; message: string } {
  if (kind === 'no_period') {
    return {
      title: `${dayCount} days without a period`,
      message:
        "Long gaps are common with PCOS. After three months it's worth booking a routine appointment, because a doctor can help protect your womb lining. If pregnancy is possible, take a test.",
    };
  }
  return {
    title: `${dayCount} days of bleeding`,
    message:
      'Bleeding for more than a week is worth a routine appointment. Get urgent care if you need a new pad or tampon every hour and feel dizzy or breathless.',
  };
}

export function CareNotices({ records }: { records: CycleRecords }): ReactNode {
  const account = useAccount();
  const dismissedKeys = useLocalValue(DISMISSED_KEYS);
  if (dismissedKeys === undefined) return null;

  const notices = listCareNotices(records).filter(({ key }) => !dismissedKeys.includes(key));
  return notices.map((notice) => {
    const { title, message } = describeNotice(notice);
    return (
      <Card key={notice.key} tone="water" gap="sm" style={{ paddingBottom: SPACING.xs }}>
        <Row>
          <Icon source={Stethoscope} color="water" />
          <Text variant="bodyStrong">{title}</Text>
        </Row>
        <Text variant="caption">{message}</Text>
        <TextButton
          label="Dismiss"
          accessibilityLabel={`Dismiss: ${title}`}
          color="water"
          style={{ alignSelf: 'flex-start' }}
          onPress={() => saveLocalValue(account, DISMISSED_KEYS, [...dismissedKeys, notice.key])}
        />
      </Card>
    );
  });
}
