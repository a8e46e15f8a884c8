import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type Spacing } from './tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column(props: LayoutProps): ReactNode {
  const { gap = 'none', align, justify, isFlexible = false, style, ...viewProps } = props;
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layout, isFlexible && { flex: 1 }, style]} />;
}

export function Row(props: LayoutProps & { isWrapping?: boolean }): ReactNode {
  const { isWrapping = false, style, ...layoutProps } = props;
  const direction = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' } as const;
  return <Column gap="sm" align="center" {...layoutProps} style={[direction, style]} />;
}
