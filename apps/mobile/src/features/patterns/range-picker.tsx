import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { ListCard } from '../../ui/card';
import { CheckMark } from '../../ui/check-mark';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet, SheetBody } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { openPaywall } from '../paywall';
import { RANGE_OPTIONS, type PatternRange, type RangeOption } from './use-pattern-range';

const ICON_SIZE = 16;

export function RangePicker(props: PatternRange & { isLoading: boolean }): ReactNode {
  const { option, isOptionLocked, selectOption, isLoading } = props;
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function chooseOption(candidate: RangeOption): void {
    setIsOpen(false);
    selectOption(candidate);
    if (isOptionLocked(candidate)) openPaywall('history_locked');
  }

  return (
    <>
      <Touchable
        label={`Time range: ${option.label}`}
        aria-busy={isLoading}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <Row>
          <Text variant="label">{option.label}</Text>
          {isLoading ? (
            <ActivityIndicator size={ICON_SIZE} aria-hidden />
          ) : (
            <Icon source={ChevronDown} size={ICON_SIZE} />
          )}
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title="Time range" onClose={() => setIsOpen(false)}>
          <SheetBody>
            <ListCard>
              {RANGE_OPTIONS.map((candidate) =>
                isOptionLocked(candidate) ? (
                  <ListRow
                    key={candidate.label}
                    title={candidate.label}
                    accessibilityLabel={`${candidate.label}, with Premium`}
                    trailing={<Icon source={Lock} color="textMuted" />}
                    onPress={() => chooseOption(candidate)}
                  />
                ) : (
                  <ListRow
                    key={candidate.label}
                    title={candidate.label}
                    role="radio"
                    aria-checked={candidate === option}
                    trailing={<CheckMark isChecked={candidate === option} />}
                    onPress={() => chooseOption(candidate)}
                  />
                ),
              )}
            </ListCard>
            <Text variant="caption" color="textMuted">
              The range applies to charts. Discoveries look at everything you have logged.
            </Text>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
