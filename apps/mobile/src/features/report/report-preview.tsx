import type { DateRange, ReportOptions } from '@pcos/core';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useSyncStatus } from '../../account/account-context';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { NavigationHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { useAndroidBack } from '../../ui/use-android-back';
import { SyncBanners } from '../sync-status';
import { DocumentPreview } from './document-preview';
import { renderReportHtml } from './render-report-html';
import type { ReportDocument } from './report-document';
import { useReportDocument } from './use-report-document';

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
