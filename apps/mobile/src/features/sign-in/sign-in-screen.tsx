import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { SignInButtons } from './sign-in-buttons';
import { WelcomeArtwork } from './welcome-artwork';

/** The text, the buttons and the system bars, at the default text size. */
const HEIGHT_WITHOUT_ARTWORK = 520;

export function SignInScreen(): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Screen footer={<SignInButtons />}>
      <Column
        align="center"
        justify="center"
        gap="xxl"
        style={{ flexGrow: 1, paddingTop: SPACING.xxl }}
      >
        <WelcomeArtwork maxSize={height - HEIGHT_WITHOUT_ARTWORK * fontScale} />
        <Column gap="md">
          <Text variant="title" role="heading" isCentered>
            {'Make sense of\nyour PCOS'}
          </Text>
          <Text color="textMuted" isCentered>
            Track meals, symptoms and cycles of any length, and see honest patterns over time.
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}
