import { getSymptomShare } from '@pcos/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { RADII, type ColorName } from '../../../ui/tokens';
import { formatRate } from '../pattern-text';
import type { LabelledRate } from './describe-discovery';

const BAR_HEIGHT = 8;

interface RateBarsProps {
  rates: LabelledRate[];
  trackColor?: ColorName;
}

export function RateBars({ rates, trackColor = 'surfaceMuted' }: RateBarsProps): ReactNode {
  const colors = useColors();
  return rates.map((rate) => (
    <Column key={rate.label} gap="xs">
      <Row justify="space-between" isWrapping style={{ rowGap: 0 }}>
        <Text variant="caption">{rate.label}</Text>
        <Text variant="captionStrong">{formatRate(rate)}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
        <View
          style={[
            styles.bar,
            { width: `${100 * getSymptomShare(rate)}%`, backgroundColor: colors.luteal },
          ]}
        />
      </View>
    </Column>
  ));
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: RADII.pill },
});
