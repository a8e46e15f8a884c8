import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { Fragment, type ReactNode } from 'react';
import { useSession } from '../../account/session-context';
import { Card, ListCard } from '../../ui/card';
import { NavigationHeader, QuestionHeader, SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { OperatorSection } from './operator-section';
import notice from './privacy-notice.json';

const COMMITMENTS = [
  {
    tone: 'primary',
    icon: EyeOff,
    title: 'No analytics or advertising',
    subtitle: 'Nothing tracks you, and nothing is sold',
  },
  {
    tone: 'menstrual',
    icon: HeartHandshake,
    title: 'Shared only when you say so',
    subtitle: 'You choose who sees what',
  },
  {
    tone: 'water',
    icon: Download,
    title: 'Yours to take or delete',
    subtitle: 'Both are free, in Profile',
  },
] as const;

export function PrivacyScreen(): ReactNode {
  const { account } = useSession();
  return (
    <Screen header={<NavigationHeader title="Privacy notice" />}>
      <QuestionHeader
        title="Your data stays yours"
        hint="What this app stores, why, and who can see it."
      />
      <ListCard>
        {COMMITMENTS.map(({ tone, icon, ...row }) => (
          <ListRow key={row.title} leading={<Tile tone={tone} icon={icon} />} {...row} />
        ))}
      </ListCard>
      <SectionHeader title="What we store" />
      <ListCard>
        {notice.storedData.map(({ title, text }) => (
          <ListRow key={title} title={title} subtitle={text} />
        ))}
      </ListCard>
      {notice.sections.map(({ title, text }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <Text color="textMuted">{text}</Text>
        </Fragment>
      ))}
      <OperatorSection />
      {account && (
        <Card gap="xs">
          <Text variant="bodyStrong">Your account ID</Text>
          <Text variant="caption" color="textMuted" selectable>
            {account.session.userId}
          </Text>
        </Card>
      )}
    </Screen>
  );
}
