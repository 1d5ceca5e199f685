import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { colors, maxFontScales, type TextVariant, typography } from '../styles';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
}

export function Text({
  variant = 'body',
  color = colors.text,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[typography[variant], { color }, style]}
    />
  );
}
