import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NavigationHeader } from '../../ui/headers';
import { Illustration } from '../../ui/illustration';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { LegalLinks } from '../legal';
import { BenefitList } from './benefit-list';
import type { PaywallPlacement } from './open-paywall';
import { PLACEMENTS } from './placements';

const ILLUSTRATION_SIZE = 56;
/** In a shorter window the benefits would push the prices out of view, so they come second. */
const MIN_TALL_WINDOW_HEIGHT = 800;
/** In a shorter window the illustration would push the first benefit out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

interface PaywallFrameProps {
  placement: PaywallPlacement;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallFrame(props: PaywallFrameProps): ReactNode {
  const { title, illustration, features } = PLACEMENTS[props.placement];
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const benefits = (
    <View style={styles.benefits}>
      <BenefitList leadingFeatures={features} />
    </View>
  );
  const footer = (
    <>
      {props.footer}
      <View style={fontScale <= 1 && styles.links}>
        <LegalLinks />
      </View>
    </>
  );
  return (
    <Screen
      header={<NavigationHeader title="" isModal trailing={props.headerAction} />}
      footer={footer}
    >
      <Column align="center" gap="xs">
        {height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && (
          <Illustration source={illustration} size={ILLUSTRATION_SIZE} />
        )}
        <Text variant="title" role="heading" isCentered>
          {fontScale > 1 ? title.replace('\n', ' ') : title}
        </Text>
      </Column>
      {isTallWindow && benefits}
      {props.children}
      {!isTallWindow && benefits}
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { paddingVertical: SPACING.xs },
  // At the default text size, the links' touch targets already provide the space around their text.
  links: { marginVertical: -SPACING.md },
});
