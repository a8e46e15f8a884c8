import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useColors } from './theme';
import {
  MAX_FONT_SCALE,
  REDUCED_FONT_SCALE,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from './tokens';

// These are already legible, and at 200 % one word would not fit a line.
const HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: REDUCED_FONT_SCALE,
  title: REDUCED_FONT_SCALE,
  section: 1.7,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', color = 'text', isCentered = false, style, ...textProps } = props;
  const colors = useColors();
  return (
    <PaperText
      maxFontSizeMultiplier={HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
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
