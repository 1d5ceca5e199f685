export const colors = {
  primary: '#008080',
  primaryDark: '#075E5E',
  brand: '#23A2A4',
  brandLight: '#BDE3E2',
  primaryContainer: '#D9F0EE',
  onPrimary: '#FFFFFF',
  onPrimaryContainer: '#08605F',
  onDarkSecondary: '#CFE9E7',
  onDarkAccent: '#8FE0DC',
  bandControl: '#006C6C',
  panelControl: '#1B6B6B',
  background: '#EEF6F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F9FCFB',
  surfaceVariant: '#E4F1EF',
  text: '#16323A',
  textSecondary: '#566B70',
  outline: '#7C9094',
  divider: '#DCE5E4',
  error: '#B3261E',
  attention: '#FBBC24',
  photoBackground: '#0E2227',
  backdrop: 'rgba(22, 50, 58, 0.4)',
  transparent: 'transparent',
} as const;

/** Text and background pairs that carry a meaning. Each has a contrast of at least 4.5:1. */
export const tones = {
  primary: {
    foreground: colors.onPrimaryContainer,
    background: colors.primaryContainer,
  },
  neutral: { foreground: '#44576B', background: '#E7ECF2' },
  warning: { foreground: '#8A5200', background: '#FFF1D6' },
  info: { foreground: '#1F5FBF', background: '#E3EDFD' },
  success: { foreground: '#1B6E45', background: '#E0F3E7' },
  error: { foreground: colors.error, background: '#FDE8E6' },
  event: { foreground: '#6741B0', background: '#EFE9FB' },
} as const;

export type Tone = keyof typeof tones;

export const visitStatusTones = {
  expected: 'neutral',
  waiting: 'warning',
  in_progress: 'info',
  discharged: 'success',
} as const satisfies Record<string, Tone>;

export const eventKindTones = {
  clinic_event: 'event',
  director_absence: 'error',
  personal: 'neutral',
} as const satisfies Record<string, Tone>;
