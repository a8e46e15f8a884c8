import {
  BASE_MEAL_SCORE,
  listSuggestedRules,
  SCORE_RULE_NAMES,
  SCORE_RULES,
  scoreMealItems,
  type Nutrients,
} from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSettings } from '../../account/settings-context';
import { useFormatter } from '../../format/formatter';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Sheet, SheetBody } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useHasLargeText } from '../../ui/use-has-large-text';
import {
  describeReason,
  describeRule,
  describeSuggestion,
  formatPoints,
  getScoreHeadline,
} from './describe-score';
import { ScoreRing } from './score-ring';

const ABOUT_LABEL = 'About our rule of thumb';
/** On a narrower screen, or with larger text, the reasons go under the ring. */
const MIN_SIDE_BY_SIDE_WIDTH = 340;

function PointsLine({ text, points }: { text: string; points: number }): ReactNode {
  return (
    <Row accessible role="listitem" justify="space-between" align="flex-start">
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
      </Column>
      <Text variant="captionStrong" color={points > 0 ? 'primary' : 'textMuted'}>
        {formatPoints(points)}
      </Text>
    </Row>
  );
}

function ScoreRulesSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Our rule of thumb" closeLabel="Done" onClose={onClose}>
      <SheetBody>
        <Text>
          Fibre and protein tend to keep energy steady, so the score notices them. Every meal starts
          at {BASE_MEAL_SCORE}.
        </Text>
        <Card role="list">
          {SCORE_RULE_NAMES.map((rule) => (
            <PointsLine key={rule} text={describeRule(rule)} points={SCORE_RULES[rule].points} />
          ))}
        </Card>
        <Text color="textMuted">
          It isn't a medical measure, and no food is off limits. If numbers don't help you, you can
          hide the score in your profile.
        </Text>
      </SheetBody>
    </Sheet>
  );
}

function ScoreDetails({ items }: { items: readonly Nutrients[] }): ReactNode {
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const { reasons } = scoreMealItems(items);
  return (
    <Column gap="xs">
      {reasons.length > 0 && (
        <Column gap="xs" role="list" aria-label="Score reasons">
          {reasons.map((reason) => (
            <PointsLine
              key={reason.rule}
              text={describeReason(reason, formatter)}
              points={reason.points}
            />
          ))}
        </Column>
      )}
      {listSuggestedRules(items).map((rule) => (
        <Text key={rule} variant="caption" color="textMuted">
          {describeSuggestion(rule)}
        </Text>
      ))}
      <Touchable
        label={ABOUT_LABEL}
        onPress={() => setIsAboutOpen(true)}
        style={!hasLargeText && styles.compactLink}
      >
        <Text variant="captionStrong" color="primary">
          {ABOUT_LABEL}
        </Text>
      </Touchable>
      {isAboutOpen && <ScoreRulesSheet onClose={() => setIsAboutOpen(false)} />}
    </Column>
  );
}

/** The score of `items` with its reasons. Renders nothing when the user hides the meal score. */
export function ScoreCard({ items }: { items: readonly Nutrients[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (useSettings().hideMealScore) return null;

  const { score } = scoreMealItems(items);
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const details = <ScoreDetails items={items} />;
  return (
    <Card>
      <Row gap="lg">
        <ScoreRing score={score} />
        <Column isFlexible gap="xs">
          <Text variant="section" role="heading">
            {getScoreHeadline(score)}
          </Text>
          {!isStacked && details}
        </Column>
      </Row>
      {isStacked && details}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Removes the space that the 44 pt target adds around one line of small text.
  compactLink: { marginVertical: -SPACING.md },
});
