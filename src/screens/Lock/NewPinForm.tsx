import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { savePin } from './credentialChecks';
import { PinPad } from './PinPad';
import { PromptHeading } from './PromptHeading';
import { getErrorMessage } from '../../services/api';
import { useAppDispatch } from '../../store/hooks';

interface NewPinFormProps {
  staffId: string;
  /** Required to replace an existing PIN. */
  password?: string;
  onSaved?(): void;
}

/** Asks for a new PIN twice, and saves it. */
export function NewPinForm({ staffId, password, onSaved }: NewPinFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [firstEntry, setFirstEntry] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleEntry(pin: string) {
    setErrorMessage(undefined);
    if (firstEntry === undefined) {
      setFirstEntry(pin);
    } else if (pin !== firstEntry) {
      setFirstEntry(undefined);
      setErrorMessage(t('lock.newPin.mismatch'));
    } else {
      await dispatch(savePin(staffId, pin, password)).then(onSaved, error =>
        setErrorMessage(getErrorMessage(error)),
      );
    }
  }

  const step = firstEntry === undefined ? 'choose' : 'confirm';
  return (
    <>
      <PromptHeading
        title={t(`lock.newPin.${step}.title`)}
        message={t(`lock.newPin.${step}.message`)}
        errorMessage={errorMessage}
      />
      <PinPad onComplete={handleEntry} />
    </>
  );
}
