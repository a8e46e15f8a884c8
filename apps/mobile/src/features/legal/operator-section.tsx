import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';

export function OperatorSection(): ReactNode {
  const { operator } = useServices();
  return (
    <>
      <SectionHeader title="Who we are" />
      <Text color="textMuted">
        {`${operator.name} runs this app and is responsible for your data. Write to us with a question, a correction or a complaint. You can also complain to your country's data protection authority.`}
      </Text>
      <ListCard>
        <ListRow
          leading={<Tile tone="primary" icon={Mail} />}
          title="Email us"
          subtitle={operator.email}
          onPress={() => openLink(`mailto:${operator.email}`)}
        />
      </ListCard>
    </>
  );
}
