import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { NavigationHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import licences from './licences.json';

export function LicencesScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader title="Licences" />}>
      <Text color="textMuted">This app is built on the work of others, including:</Text>
      <ListCard>
        {licences.map(({ title, notice }) => (
          <ListRow key={title} title={title} subtitle={notice} />
        ))}
      </ListCard>
    </Screen>
  );
}
