import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import { IMPORT_DAY_COUNT } from './import-health-data';

export function HealthOverview(): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<Tile tone="luteal" icon={Moon} />}
        title="Sleep"
        subtitle="See how your nights go with how you feel"
      />
      <ListRow
        leading={<Tile tone="primary" icon={Footprints} />}
        title="Activity and weight"
        subtitle="Steps, active energy, workouts, weight"
      />
      <ListRow
        leading={<Tile tone="water" icon={ShieldCheck} />}
        title="Read only"
        subtitle={`We copy the last ${IMPORT_DAY_COUNT} days to your account, keep it up to date, and never write anything back.`}
      />
    </ListCard>
  );
}
