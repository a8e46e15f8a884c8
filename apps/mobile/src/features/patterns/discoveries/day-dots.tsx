import { getSymptomShare } from '@pcos/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { formatPercent, formatRate } from '../pattern-text';
import type { LabelledRate } from './describe-discovery';

const MAX_DOT_COUNT = 140;
const DOT_SIZE = 11;

/** Draws each day of each rate as a dot. With many days, one dot stands for several. */
export function DayDots({ rates, legend }: { rates: LabelledRate[]; legend: string }): ReactNode {
  const styles = useStyles();
  const maxDayCount = Math.max(...rates.map((rate) => rate.observedDayCount));
  const daysPerDot = Math.ceil(maxDayCount / MAX_DOT_COUNT);
  return (
    <Column gap="lg">
      {rates.map((rate) => {
        const dotCount = Math.ceil(rate.observedDayCount / daysPerDot);
        const filledCount = Math.round(dotCount * getSymptomShare(rate));
        return (
          <Column key={rate.label} gap="sm">
            <Row justify="space-between">
              <Column isFlexible>
                <Text variant="bodyStrong">{rate.label}</Text>
                <Text variant="caption" color="textMuted">
                  {formatRate(rate)}
                </Text>
              </Column>
              <Text variant="title" color="luteal">
                {formatPercent(rate)}
              </Text>
            </Row>
            <Row isWrapping gap="xs" aria-hidden>
              {range(dotCount).map((index) => (
                <View key={index} style={[styles.dot, index < filledCount && styles.filled]} />
              ))}
            </Row>
          </Column>
        );
      })}
      <Text variant="caption" color="textMuted">
        {`Each dot is ${daysPerDot === 1 ? 'a day' : `about ${daysPerDot} days`}. ${legend}`}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.luteal,
    opacity: 0.4,
  },
  filled: { backgroundColor: colors.luteal, opacity: 1 },
}));
