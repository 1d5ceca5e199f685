import { useFormik } from 'formik';
import { useState } from 'react';

import {
  EMPTY_TEMPLATE,
  listTemplateTexts,
  removeBlankEntries,
  toTemplateValues,
  validateTemplate,
} from './templateValues';
import {
  type ConsentTemplate,
  type ConsentTemplateDetails,
  useCreateConsentTemplateMutation,
  useLazyGetConsentTemplateQuery,
  useUpdateConsentTemplateMutation,
} from '../../../services/api';
import { useSaveRecord } from '../../../services/api/useSaveRecord';
import { useAppServices } from '../../../services/AppServices';
import { findUnprintableCharacters } from '../../../services/pdf';

/** Saves a template only if the PDF fonts can print all of it. */
export function useTemplateForm(
  template: ConsentTemplate | undefined,
  onSaved: () => void,
) {
  const { documents } = useAppServices().device;
  const [createTemplate] = useCreateConsentTemplateMutation();
  const [updateTemplate] = useUpdateConsentTemplateMutation();
  const [fetchTemplate] = useLazyGetConsentTemplateQuery();
  const [unprintableCharacters, setUnprintableCharacters] = useState<string[]>(
    [],
  );
  const [fontError, setFontError] = useState<unknown>();
  const [initialValues] = useState(() =>
    toTemplateValues(template ?? EMPTY_TEMPLATE),
  );
  const { saveRecord, reloadRecord, error } = useSaveRecord<
    ConsentTemplate,
    ConsentTemplateDetails
  >({
    record: template,
    toFormValues: toTemplateValues,
    createRecord: (id, values) =>
      createTemplate({ newConsentTemplate: { id, ...values } }).unwrap(),
    updateRecord: (id, updatedAt, values) =>
      updateTemplate({
        id,
        'If-Unmodified-Since': updatedAt,
        consentTemplateDetails: values,
      }).unwrap(),
    fetchRecord: id => fetchTemplate({ id }).unwrap(),
  });

  async function saveTemplate(values: ConsentTemplateDetails) {
    const characters = await findUnprintableCharacters(
      documents,
      listTemplateTexts(values),
    );
    setUnprintableCharacters(characters);
    if (
      characters.length === 0 &&
      (await saveRecord(removeBlankEntries(values)))
    ) {
      onSaved();
    }
  }

  const form = useFormik({
    initialValues,
    validate: validateTemplate,
    onSubmit(values) {
      setFontError(undefined);
      return saveTemplate(values).catch(setFontError);
    },
  });
  return {
    form,
    unprintableCharacters,
    error: fontError ?? error,
    reloadForm: () => reloadRecord(form),
  };
}
