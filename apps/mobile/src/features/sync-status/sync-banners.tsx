import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useSyncStatus } from '../../account/account-context';
import { useSession } from '../../account/session-context';
import { useRejections } from '../../account/use-records';
import { formatCount } from '../../format/format-count';
import { Banner } from '../../ui/banner';
import { STATUS_MESSAGES } from './status-messages';

/** Renders nothing while everything is synced. */
export function SyncBanners(): ReactNode {
  const status = useSyncStatus();
  const { suspendSession } = useSession();
  const rejectionCount = useRejections()?.length ?? 0;
  const message = STATUS_MESSAGES[status];
  const signInAction = { label: 'Sign in', onPress: suspendSession };
  return (
    <>
      {message !== null && (
        <Banner
          icon={status === 'downloading' ? CloudDownload : CloudOff}
          message={message}
          action={status === 'session_expired' ? signInAction : undefined}
        />
      )}
      {rejectionCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="meal"
          message={`${formatCount(rejectionCount, 'entry', 'entries')} couldn't be saved to your account.`}
          action={{ label: 'Review', onPress: () => router.push('/unsynced') }}
        />
      )}
    </>
  );
}
