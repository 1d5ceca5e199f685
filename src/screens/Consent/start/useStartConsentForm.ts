import { type FormikHelpers, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import {
  findRolesToSpell,
  type NameRole,
  type StartConsentValues,
  toConsentDetails,
  validatePrintedValues,
  validateStartConsent,
} from './startConsentValues';
import { useIsMounted } from '../../../components/useIsMounted';
import { useStartConsentMutation } from '../../../services/api';
import { useAppServices } from '../../../services/AppServices';
import {
  findUnprintableCharacters,
  listPrintedTexts,
} from '../../../services/pdf';
import { useAppDispatch, useProfile } from '../../../store/hooks';
import { signingStarted } from '../../../store/signingSlice';

interface StartConsentOptions {
  customerId: string;
  customerName: string | undefined;
  procedureName: string;
  /** The clinic's only active template, which needs no choice. */
  onlyTemplateId: string | undefined;
}

/** Enters signing mode only once every character of the document is known to be printable. */
export function useStartConsentForm({
  customerId,
  customerName,
  procedureName,
  onlyTemplateId,
}: StartConsentOptions) {
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const { documents } = useAppServices().device;
  const [startConsent] = useStartConsentMutation();
  const [rolesToSpell, setRolesToSpell] = useState<NameRole[]>([]);
  const [unprintableCharacters, setUnprintableCharacters] = useState<string[]>(
    [],
  );
  const [error, setError] = useState<unknown>();
  // Closing the sheet during the request cancels the start.
  const isMounted = useIsMounted();

  async function startSigning(
    values: StartConsentValues,
    { setErrors }: FormikHelpers<StartConsentValues>,
  ) {
    const roles = await findRolesToSpell(documents, {
      customer: customerName,
      guardian: values.signer === 'guardian' ? values.name : undefined,
      witness: profile.display_name,
      clinic: profile.clinic.name,
    });
    setRolesToSpell(roles);
    const fieldErrors = await validatePrintedValues(documents, values, roles);
    if (Object.keys(fieldErrors).length > 0) {
      setErrors(fieldErrors);
      return;
    }
    // Drafts are never listed, so each attempt may create its own.
    const draft = await startConsent({
      newConsent: {
        id: generateUuid(),
        customer_id: customerId,
        ...toConsentDetails(values, roles),
      },
    }).unwrap();
    const characters = await findUnprintableCharacters(
      documents,
      listPrintedTexts(draft.snapshot),
    );
    setUnprintableCharacters(characters);
    if (characters.length === 0 && isMounted.current) {
      dispatch(signingStarted(draft));
    }
  }

  const form = useFormik<StartConsentValues>({
    initialValues: {
      template_id: '',
      procedure_name: procedureName,
      signer: 'customer',
      name: '',
      relationship: '',
      customer: '',
      guardian: '',
      witness: '',
      clinic: '',
    },
    validate: validateStartConsent,
    onSubmit(values, helpers) {
      setError(undefined);
      setUnprintableCharacters([]);
      return startSigning(values, helpers).catch(setError);
    },
  });

  const { setFieldValue } = form;
  useEffect(() => {
    if (onlyTemplateId !== undefined) {
      setFieldValue('template_id', onlyTemplateId);
    }
  }, [onlyTemplateId, setFieldValue]);

  return {
    form,
    rolesToSpell: rolesToSpell.filter(
      role => role !== 'guardian' || form.values.signer === 'guardian',
    ),
    unprintableCharacters,
    error,
  };
}
