import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import access from './en/access.json';
import admin from './en/admin.json';
import appointments from './en/appointments.json';
import calendar from './en/calendar.json';
import chart from './en/chart.json';
import common from './en/common.json';
import consent from './en/consent.json';
import customers from './en/customers.json';
import lock from './en/lock.json';
import photos from './en/photos.json';
import requests from './en/requests.json';
import schedule from './en/schedule.json';
import today from './en/today.json';

const areas = {
  access,
  admin,
  appointments,
  calendar,
  chart,
  common,
  consent,
  customers,
  lock,
  photos,
  requests,
  schedule,
  today,
};

// Each area's file holds the text for its own API error codes, under `errors`.
const errors: Record<string, string> = Object.assign(
  {},
  ...Object.values(areas).map(area => area.errors),
);

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof areas };
  }
}

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...areas, errors } } },
  initAsync: false,
  // React Native renders text, not HTML. skipOnVariables, on by default, keeps values literal.
  interpolation: { escapeValue: false },
});

/** Returns the user-facing text for an API error code. */
export function translateErrorCode(code: string): string {
  return i18n.t(`errors.${code}`, {
    defaultValue: i18n.t('common.errors.unexpected'),
  });
}
