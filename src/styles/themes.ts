import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import { colors } from './colors';
import { fontFamilies } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.onPrimaryContainer,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceVariant,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.error,
    backdrop: colors.backdrop,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.onDarkAccent,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.attention,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  },
};
