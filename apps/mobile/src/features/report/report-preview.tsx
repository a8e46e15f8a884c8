import type { DateRange, ReportOptions } from '@pcos/core';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useSyncStatus } from '../../account/account-context';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { NavigationHeader, QuestionHeader, SectionHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAndroidBack } from '../../ui/use-android-back';
import { SyncBanners } from '../sync-status';
import { renderReportHtml } from './render-report-html';
import type { ReportDocument, ReportTable } from './report-document';
import { useReportDocument } from './use-report-document';

// A phone is too narrow for the columns, so each row lists its values under its first cell.
function TablePreview({
  table: { title, note, columns, rows },
}: {
  table: ReportTable;
}): ReactNode {
  return (
    <Column gap="md">
      <SectionHeader title={title} />
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
      <ListCard>
        {rows.map(([firstCell = '', ...cells], rowIndex) => (
          <ListRow
            key={rowIndex}
            title={firstCell}
            subtitle={cells.map((cell, index) => `${columns[index + 1] ?? ''}: ${cell}`).join('\n')}
          />
        ))}
      </ListCard>
    </Column>
  );
}

function DocumentPreview({ report }: { report: ReportDocument }): ReactNode {
  return (
    <>
      <QuestionHeader title={report.title} hint={report.subtitle} />
      <ListCard>
        {report.highlights.map(({ title, text }) => (
          <ListRow key={title} title={title} subtitle={text} />
        ))}
        {report.questions.length > 0 && (
          <ListRow
            title="My questions"
            subtitle={report.questions
              .map((question, index) => `${index + 1}. ${question}`)
              .join('\n')}
          />
        )}
      </ListCard>
      {report.tables.map((table) => (
        <TablePreview key={table.title} table={table} />
      ))}
      <Text variant="caption" color="textMuted">
        {report.footnote}
      </Text>
    </>
  );
}

interface ReportPreviewProps {
  range: DateRange;
  options: ReportOptions;
  onBack: () => void;
}

export function ReportPreview({ range, options, onBack }: ReportPreviewProps): ReactNode {
  const { sharePdf } = useServices();
  const report = useReportDocument(range, options);
  // A report made during the first sync would omit periods without saying so.
  const isDownloading = useSyncStatus() === 'downloading';
  const share = useMutation({
    mutationFn: (sharedReport: ReportDocument) =>
      sharePdf({
        html: renderReportHtml(sharedReport, options.paperSize),
        fileName: `health-summary-${range.endDate}.pdf`,
        paperSize: options.paperSize,
      }),
    onError: () => toast.error("Couldn't make the PDF. Please try again."),
  });
  useAndroidBack(onBack);

  return (
    <Screen
      header={<NavigationHeader title="Preview" onBack={onBack} />}
      footer={
        <Button
          label="Share PDF"
          icon={Share}
          isDisabled={report === undefined || isDownloading}
          isLoading={share.isPending}
          onPress={() => report && share.mutate(report)}
        />
      }
    >
      {isDownloading && <SyncBanners />}
      {report && <DocumentPreview report={report} />}
    </Screen>
  );
}
