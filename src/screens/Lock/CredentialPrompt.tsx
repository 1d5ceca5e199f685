import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkPin } from './credentialChecks';
import { NewPinForm } from './NewPinForm';
import { PasswordForm } from './PasswordForm';
import { PinPad } from './PinPad';
import { PromptHeading } from './PromptHeading';
import { Button } from '../../components/Button';
import { useIsMounted } from '../../components/useIsMounted';
import { getErrorMessage, type Profile } from '../../services/api';
import { useAppDispatch } from '../../store/hooks';

const VERIFIED_PASSWORD_LIFETIME_MS = 2 * millisecondsInMinute;

type Step =
  | { name: 'pin' }
  | { name: 'password'; cause: 'forgotten' | 'exhausted' | 'withoutPin' }
  | { name: 'newPin'; password: string };

interface CredentialPromptProps {
  profile: Profile;
  /** Explains why the PIN is needed. */
  message: string;
  hasTitle?: boolean;
  /** A customer may hold the device: wrong PINs lead to the password, and the PIN is not replaced. */
  keepsSession: boolean;
  onSuccess(): void;
}

/** Proves that the person at the device is `profile`, by PIN or password. */
export function CredentialPrompt({
  profile,
  message,
  hasTitle = false,
  keepsSession,
  onSuccess,
}: CredentialPromptProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const staffId = profile.staff_id;
  const [step, setStep] = useState<Step>(
    profile.role !== null && profile.has_pin
      ? { name: 'pin' }
      : { name: 'password', cause: 'withoutPin' },
  );
  const [errorMessage, setErrorMessage] = useState<string>();

  // The idle timer is stopped under the lock, and a verified password lets anyone choose the PIN.
  useEffect(() => {
    if (step.name === 'newPin') {
      const timer = setTimeout(
        () => setStep({ name: 'pin' }),
        VERIFIED_PASSWORD_LIFETIME_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [step.name]);

  // A slow check must not unlock after its prompt was cancelled or another person was chosen.
  const isMounted = useIsMounted();
  function reportSuccess() {
    if (isMounted.current) {
      onSuccess();
    }
  }

  async function submitPin(pin: string) {
    setErrorMessage(undefined);
    try {
      const { isCorrect, remainingAttemptCount } = await dispatch(
        checkPin(staffId, pin, keepsSession),
      );
      if (isCorrect) {
        reportSuccess();
      } else if (remainingAttemptCount > 0) {
        setErrorMessage(t('lock.pin.wrong', { count: remainingAttemptCount }));
      } else {
        setStep({ name: 'password', cause: 'exhausted' });
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  const backButton = (
    <Button
      variant="text"
      label={t('lock.password.usePin')}
      onPress={() => setStep({ name: 'pin' })}
    />
  );

  if (step.name === 'newPin') {
    return (
      <>
        <NewPinForm
          staffId={staffId}
          password={step.password}
          onSaved={reportSuccess}
        />
        {backButton}
      </>
    );
  }
  if (step.name === 'password') {
    const replacesPin = step.cause === 'forgotten' && !keepsSession;
    return (
      <>
        <PromptHeading
          title={hasTitle ? t('lock.password.title') : undefined}
          message={t(
            `lock.password.${replacesPin ? 'replacePin' : step.cause}`,
            { name: profile.display_name },
          )}
        />
        <PasswordForm
          staffId={staffId}
          onVerified={password =>
            replacesPin
              ? setStep({ name: 'newPin', password })
              : reportSuccess()
          }
        />
        {step.cause === 'forgotten' && backButton}
      </>
    );
  }
  return (
    <>
      <PromptHeading
        title={hasTitle ? t('lock.pin.title') : undefined}
        message={message}
        errorMessage={errorMessage}
      />
      <PinPad onComplete={submitPin} />
      <Button
        variant="text"
        label={t('lock.pin.forgot')}
        onPress={() => {
          setErrorMessage(undefined);
          setStep({ name: 'password', cause: 'forgotten' });
        }}
      />
    </>
  );
}
