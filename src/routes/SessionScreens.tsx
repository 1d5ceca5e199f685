import { SignedInApp } from './SignedInApp';
import { OverlayHost } from '../components/OverlayHost';
import { AccessRequestScreen } from '../screens/Access';
import { PinSetupScreen } from '../screens/Lock';
import type { Profile } from '../services/api';
import { ProfileContext } from '../store/hooks';

function selectScreen(profile: Profile) {
  if (profile.role === null) {
    // The host keeps the screen's dialogs behind the lock.
    return (
      <OverlayHost>
        <AccessRequestScreen />
      </OverlayHost>
    );
  }
  if (!profile.has_pin) {
    return <PinSetupScreen />;
  }
  return <SignedInApp profile={profile} />;
}

/** What one signed-in staff member sees behind the lock. */
export function SessionScreens({ profile }: { profile: Profile }) {
  return (
    <ProfileContext value={profile}>{selectScreen(profile)}</ProfileContext>
  );
}
