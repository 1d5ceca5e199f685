import type { IconName } from '../../components/Icon';

export const SECTION_ICONS = {
  setup: 'flag-outline',
  requests: 'inbox-arrow-down-outline',
  staff: 'account-group-outline',
  devices: 'tablet-cellphone',
  rooms: 'door',
  procedureTypes: 'clipboard-pulse-outline',
  openingHours: 'clock-outline',
  consentTemplates: 'file-sign',
  auditLog: 'history',
} as const satisfies Record<string, IconName>;

export type SectionName = keyof typeof SECTION_ICONS;

export const SECTION_NAMES = Object.keys(SECTION_ICONS) as SectionName[];

/** What a new clinic needs, and the summary's flag that marks each step done. */
export const SETUP_STEPS = [
  { section: 'rooms', flag: 'has_rooms' },
  { section: 'openingHours', flag: 'has_opening_hours' },
  { section: 'consentTemplates', flag: 'has_consent_template' },
] as const;
