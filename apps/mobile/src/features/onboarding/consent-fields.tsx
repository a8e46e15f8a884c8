import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { TextButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ChoiceCard } from '../../ui/choice-card';
import { ListRow } from '../../ui/list-row';
import { Tile } from '../../ui/tile';
import type { PreferenceFieldsProps } from '../preferences';
import type { OnboardingDraft } from './onboarding-draft';

export function ConsentFields({
  values,
  onChange,
}: PreferenceFieldsProps<OnboardingDraft>): ReactNode {
  const { clock } = useServices();
  const hasConsented = values.consentedAt !== null;
  return (
    <>
      <ListCard>
        <ListRow
          leading={<Tile tone="primary" icon={Lock} />}
          title="Kept for you"
          subtitle="What you log is stored on this phone and in your account, so it survives a lost phone."
        />
        <ListRow
          leading={<Tile tone="luteal" icon={EyeOff} />}
          title="Never sold or used for ads"
          subtitle="Nothing is shared unless you choose to share it."
        />
        <ListRow
          leading={<Tile tone="water" icon={Stethoscope} />}
          title="A record, not a diagnosis"
          subtitle="Predictions are estimates. They aren't medical advice or contraception."
        />
      </ListCard>
      <ChoiceCard
        role="checkbox"
        title="I agree to my health data being stored"
        subtitle="Cycle, symptoms, meals, photos and other logs"
        isSelected={hasConsented}
        onPress={() => onChange({ consentedAt: hasConsented ? null : clock.getTime() })}
      />
      <TextButton label="Read the privacy notice" onPress={() => router.push('/privacy')} />
    </>
  );
}
