import parcel from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import { ArchiveLimitError, type ArchiveSummary } from '@pcos/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileBox from 'lucide-react-native/icons/file-box';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useAccount } from '../../../account/account-context';
import { ApiError, hasErrorCode, NetworkError } from '../../../api/api-error';
import { formatCount } from '../../../format/format-count';
import { useFormatter, type Formatter } from '../../../format/formatter';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { Button, TextButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { NavigationHeader } from '../../../ui/headers';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Tile } from '../../../ui/tile';
import { SignInAgainButton } from '../../sync-status';
import { formatGroupedCount } from '../format-grouped-count';
import { IllustratedHeader } from '../illustrated-header';
import { ProgressCard } from '../progress-card';
import { useLongTask } from '../use-long-task';
import { exportAccount, type ExportScope } from './export-account';

function isServerFailure(error: Error | null): boolean {
  return error instanceof NetworkError || error instanceof ApiError;
}

function describeFailure(error: Error): string {
  if (hasErrorCode(error, 'unauthorized')) return 'Sign in again for a full export.';
  if (isServerFailure(error)) {
    return "A full export needs our server, which we can't reach right now.";
  }
  if (error instanceof ArchiveLimitError) return 'Your photos are more than one 4 GB zip can hold.';
  return "Couldn't create the export. Check that your phone has free space, then try again.";
}

function describeSummary(
  summary: ArchiveSummary,
  scope: ExportScope,
  formatter: Formatter,
): string {
  const { recordCount, photoCount, missingPhotoCount } = summary;
  const entryText = formatGroupedCount(recordCount, 'entry', formatter);
  const photoText = formatGroupedCount(photoCount, 'photo', formatter);
  const sentences = [
    `Exported ${entryText}${photoCount > 0 ? ` and ${photoText}` : ''}.`,
    missingPhotoCount > 0 &&
      `${formatCount(missingPhotoCount, "photo wasn't", "photos weren't")} available.`,
    scope === 'phone' && 'Purchases and partner links are left out.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function ExportContents(): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<Tile tone="primary" icon={Table} />}
        title="Spreadsheets"
        subtitle="A CSV for periods, logs, meals, lab results and the rest"
      />
      <ListRow
        leading={<Tile tone="meal" icon={Images} />}
        title="Photos"
        subtitle="Every meal photo you've taken"
      />
      <ListRow
        leading={<Tile tone="luteal" icon={FileBox} />}
        title="A complete copy"
        subtitle="JSON that this app can import again"
      />
    </ListCard>
  );
}

export function ExportScreen(): ReactNode {
  const account = useAccount();
  const services = useServices();
  const formatter = useFormatter();
  const task = useLongTask((scope: ExportScope, reportProgress) =>
    exportAccount(account, services, scope, reportProgress),
  );

  const footer = task.isPending ? (
    <>
      <ProgressCard label="Preparing your export" progress={task.progress} />
      <TextButton label="Cancel" onPress={task.cancelTask} />
    </>
  ) : (
    <>
      <Column gap="sm" aria-live="polite">
        {task.isError && (
          <Banner icon={CircleAlert} tone="menstrual" message={describeFailure(task.error)} />
        )}
        {task.isSuccess && (
          <Banner
            icon={CircleCheck}
            tone="primary"
            message={describeSummary(task.data, task.variables, formatter)}
          />
        )}
      </Column>
      <Button
        label={task.isError ? 'Try again' : 'Export my data'}
        icon={Share}
        onPress={() => task.startTask('account')}
      />
      <SignInAgainButton error={task.error} />
      {isServerFailure(task.error) && (
        <TextButton label="Export what's on this phone" onPress={() => task.startTask('phone')} />
      )}
    </>
  );

  return (
    <Screen header={<NavigationHeader title="" />} footer={footer}>
      <IllustratedHeader
        illustration={parcel}
        title="Export your data"
        hint="Your whole history in one zip, to keep or to take elsewhere. It's always free."
      />
      <ExportContents />
      <Banner
        icon={Lock}
        message="The zip has no password, and includes any numbers you've hidden. Keep it somewhere private."
      />
    </Screen>
  );
}
