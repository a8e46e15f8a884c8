import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useAccount } from '../../account/account-context';
import { REJECTIONS_QUERY_KEY } from '../../account/query-keys';
import { useSettings } from '../../account/settings-context';
import { useWriteRecords } from '../../account/use-write-records';
import { useFormatter } from '../../format/formatter';
import { discardRejection, type Rejection } from '../../sync/rejections';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { SPACING } from '../../ui/tokens';
import { showUndoToast } from '../../ui/undo-toast';
import { describeReason, describeRejectedEntry } from './describe-rejection';

export function RejectionCard({ rejection }: { rejection: Rejection }): ReactNode {
  const { database, queryClient } = useAccount();
  const settings = useSettings();
  const writeRecords = useWriteRecords();
  const entry = describeRejectedEntry(rejection, settings, useFormatter());
  const { title, editorHref } = entry;

  function resendEdit(): Promise<boolean> {
    const { recordType, recordId, payload } = rejection;
    return writeRecords([{ recordType, recordId, payload }]);
  }

  async function discardEdit(): Promise<void> {
    try {
      await database.write((transaction) => discardRejection(transaction, rejection));
    } catch {
      toast.error("Couldn't discard that. Try again.");
      return;
    }
    await queryClient.invalidateQueries({ queryKey: REJECTIONS_QUERY_KEY });
    showUndoToast('Entry discarded', resendEdit);
  }

  const resolveLabel = editorHref === undefined ? 'Try again' : 'Edit';
  return (
    <Card gap="none" style={{ paddingTop: SPACING.xs }}>
      <ListRow
        leading={<Tile tone={entry.tone} icon={entry.icon} />}
        title={title}
        subtitle={entry.details.filter(Boolean).join(' · ')}
      />
      <Text>{describeReason(rejection.reason, settings)}</Text>
      <Row align="stretch" style={{ paddingTop: SPACING.md }}>
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${title}`}
          variant="outlined"
          isCompact
          onPress={discardEdit}
          style={{ flex: 1 }}
        />
        <Button
          label={resolveLabel}
          accessibilityLabel={`${resolveLabel}: ${title}`}
          isCompact
          onPress={editorHref === undefined ? resendEdit : () => router.navigate(editorHref)}
          style={{ flex: 1 }}
        />
      </Row>
    </Card>
  );
}
