import { createSelector } from '@reduxjs/toolkit';
import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { AppStore } from './createStore';
import type { RootState } from './types';
import type { Permission, Profile } from '../services/api';
import { toClinicDate } from '../utils/clinicTime';
import type { IsoDate } from '../utils/dates';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in staff member. Only screens behind sign-in may call it. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) {
    throw new Error('useProfile requires a ProfileContext provider');
  }
  return profile;
}

export function usePermission(permission: Permission): boolean {
  return useProfile().permissions.includes(permission);
}

export function useClinicTimezone(): string {
  return useProfile().clinic.timezone;
}

const selectClinicDate = createSelector(
  [
    (state: RootState) => state.clock.currentMinute,
    (_state: RootState, timezone: string) => timezone,
  ],
  (currentMinute, timezone) => toClinicDate(currentMinute, timezone),
);

/** The clinic's current date. It changes at the clinic's midnight. */
export function useClinicToday(): IsoDate {
  const timezone = useClinicTimezone();
  return useAppSelector(state => selectClinicDate(state, timezone));
}

export function useIsOffline(): boolean {
  return useAppSelector(state => state.connection.isOffline);
}
