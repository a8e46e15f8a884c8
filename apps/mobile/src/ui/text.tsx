import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useColors } from './theme';
import { TYPOGRAPHY, type ColorName, type TextVariant } from './tokens';

const MAX_FONT_SCALE = 2;
// The two largest variants are already legible, and at 200 % one word would not fit a line.
const MAX_HEADING_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', color = 'text', isCentered = false, style, ...textProps } = props;
  const colors = useColors();
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <PaperText
      maxFontSizeMultiplier={isLarge ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
