import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { Row } from '../../ui/layout';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const APPLE_STANDARD_LICENCE_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

function LegalLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable role="link" label={label} onPress={onPress}>
      <Text variant="caption" color="textMuted" style={{ textDecorationLine: 'underline' }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactNode {
  const { termsUrl = APPLE_STANDARD_LICENCE_URL } = useServices();
  return (
    <Row justify="center" gap="xl" isWrapping>
      <LegalLink label="Terms of use" onPress={() => openLink(termsUrl)} />
      <LegalLink label="Privacy notice" onPress={() => router.push('/privacy')} />
    </Row>
  );
}
