import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Column } from './layout';
import { createStylesHook, useColors } from './theme';
import { RADII, SIZES, SPACING, type Spacing, type Tone } from './tokens';

interface CardProps extends ViewProps {
  gap?: Spacing;
  tone?: Tone;
}

export function Card({ gap = 'md', tone, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tint = tone && colors[`${tone}Container`];
  return (
    <Column
      gap={gap}
      {...viewProps}
      style={[styles.card, tint && { backgroundColor: tint, borderColor: tint }, style]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap="none" style={useStyles().list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  list: { paddingVertical: SPACING.xs },
  divider: { height: SIZES.border, backgroundColor: colors.outline },
}));
