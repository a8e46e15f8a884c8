import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
/** Breaks every title into two balanced lines. */
const MAX_TITLE_WIDTH = 290;

interface PaywallFrameProps {
  placement: PaywallPlacement;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallFrame(props: PaywallFrameProps): ReactNode {
  const { title, illustration, features } = PLACEMENTS[props.placement];
  const footer = (
    <>
      {props.footer}
      <View style={styles.links}>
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
        <Illustration source={illustration} size={ILLUSTRATION_SIZE} />
        <Text variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
      </Column>
      <BenefitList leadingFeatures={features} />
      {props.children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: MAX_TITLE_WIDTH },
  // The links' touch targets already provide the space around their text.
  links: { marginVertical: -SPACING.md },
});
