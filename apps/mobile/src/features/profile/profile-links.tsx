import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pill from 'lucide-react-native/icons/pill';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import type { IconSource } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import type { Tone } from '../../ui/tokens';
import { DeleteAccountRow } from '../account-deletion';
import { AppLockRow } from '../app-lock';
import { HealthStatusRow } from '../health';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  icon: IconSource;
  tone: Tone;
  href: string;
}

export function LinkRow({ icon, tone, href, ...row }: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      leading={<Tile tone={tone} icon={icon} />}
      onPress={() => router.push(href)}
    />
  );
}

export function CareLinks(): ReactNode {
  return (
    <>
      <SectionHeader title="Your care" />
      <ListCard>
        <LinkRow
          title="Doctor report"
          subtitle="A summary for your next visit"
          icon={FileText}
          tone="luteal"
          href="/report"
        />
        <LinkRow title="Lab results" icon={FlaskConical} tone="water" href="/labs" />
        <LinkRow title="Supplements and medicines" icon={Pill} tone="primary" href="/supplements" />
        <HealthStatusRow />
        <LinkRow title="Reminders" icon={Bell} tone="meal" href="/reminders" />
      </ListCard>
    </>
  );
}

export function PrivacyLinks(): ReactNode {
  return (
    <>
      <SectionHeader title="Privacy and your data" />
      <ListCard>
        <AppLockRow />
        <LinkRow title="Import your history" icon={FolderInput} tone="water" href="/import" />
        <LinkRow title="Export your data" icon={Download} tone="primary" href="/export" />
        <LinkRow title="Licences" icon={ScrollText} tone="meal" href="/licences" />
        <DeleteAccountRow />
      </ListCard>
    </>
  );
}
