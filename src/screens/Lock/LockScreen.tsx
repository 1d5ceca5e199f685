import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { ClockPanel } from './ClockPanel';
import { CredentialPrompt } from './CredentialPrompt';
import { StaffSwitcher } from './StaffSwitcher';
import { Notice } from '../../components/Notice';
import { TwoPanelLayout } from '../../components/TwoPanelLayout';
import { useHasLargePanel } from '../../components/useHasLargePanel';
import { translateErrorCode } from '../../i18n';
import { api } from '../../services/api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type LockReason, selectIsLockRestricted } from '../../store/lockSlice';
import { sessionUnlocked } from '../../store/sessionSlice';
import type { AppThunk, RootState } from '../../store/types';
import { SignInScreen } from '../Access';

/** The active staff member comes first, so that their row is in view. */
const selectSortedProfiles = createSelector(
  [
    (state: RootState) => state.session.profilesByStaffId,
    (state: RootState) => state.session.activeStaffId,
  ],
  (profilesByStaffId, activeStaffId) =>
    Object.values(profilesByStaffId).sort(
      (a, b) =>
        Number(b.staff_id === activeStaffId) -
          Number(a.staff_id === activeStaffId) ||
        a.display_name.localeCompare(b.display_name),
    ),
);

function unlockSession(staffId: string): AppThunk {
  return (dispatch, getState) => {
    const { lock, session } = getState();
    if (!(staffId in session.profilesByStaffId)) {
      return;
    }
    dispatch(sessionUnlocked(staffId));
    if (lock.mountedStaffId !== staffId) {
      // Before the first render, which would otherwise read the previous person's queries.
      dispatch(api.util.resetApiState());
    }
  };
}

export function LockScreen({ reason }: { reason: LockReason }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLargePanel = useHasLargePanel();
  const profiles = useAppSelector(selectSortedProfiles);
  const isRestricted = useAppSelector(selectIsLockRestricted);
  const endReason = useAppSelector(state => state.session.endReason);
  const endedStaffName = useAppSelector(state => state.session.endedStaffName);
  const [chosenStaffId, setChosenStaffId] = useState<string>();
  const [isSigningIn, setIsSigningIn] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    // The latest listener runs first, so the navigator under the lock never sees the press.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setIsSigningIn(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  const profile =
    profiles.find(candidate => candidate.staff_id === chosenStaffId) ??
    profiles[0];
  if (!profile) {
    return <SignInScreen />;
  }
  if (isSigningIn) {
    const showPinPad = () => {
      setChosenStaffId(undefined);
      setIsSigningIn(false);
    };
    return <SignInScreen onClose={showPinPad} />;
  }

  const panel = (
    <View style={styles.panel}>
      {(hasLargePanel || isRestricted) && (
        <ClockPanel clinic={profile.clinic} />
      )}
      {!isRestricted && (
        <StaffSwitcher
          profiles={profiles}
          selectedStaffId={profile.staff_id}
          onSelect={setChosenStaffId}
          onAdd={() => setIsSigningIn(true)}
        />
      )}
    </View>
  );
  return (
    <TwoPanelLayout panel={panel}>
      {endReason !== null && !isRestricted && (
        <Notice
          tone="warning"
          message={t('lock.sessionEnded', {
            name: endedStaffName,
            reason: translateErrorCode(endReason),
          })}
        />
      )}
      <CredentialPrompt
        key={profile.staff_id}
        profile={profile}
        hasTitle
        message={
          isRestricted
            ? t('lock.pin.ownerOnly', { name: profile.display_name })
            : t(`lock.reasons.${reason}`)
        }
        keepsSession={isRestricted}
        onSuccess={() => dispatch(unlockSession(profile.staff_id))}
      />
    </TwoPanelLayout>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 40 },
});
