import type { FormikProps } from 'formik';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NameRole, StartConsentValues } from './startConsentValues';
import { Field } from '../../../components/Field';
import { bindTextField, getFieldError } from '../../../components/formFields';
import { Notice } from '../../../components/Notice';
import { Pill, PillRow } from '../../../components/Pill';
import { TextField } from '../../../components/TextField';
import type { ConsentTemplate, Customer } from '../../../services/api';
import { spacing } from '../../../styles';
import { ProcedureField } from '../../Appointments';
import { ChoiceRow } from '../ChoiceRow';
import { FieldSummary } from '../FieldSummary';

const SIGNERS = ['customer', 'guardian'] as const;

interface StartConsentFieldsProps {
  form: FormikProps<StartConsentValues>;
  customer: Customer;
  templates: ConsentTemplate[];
  rolesToSpell: NameRole[];
}

export function StartConsentFields({
  form,
  customer,
  templates,
  rolesToSpell,
}: StartConsentFieldsProps) {
  const { t } = useTranslation();
  const { values } = form;
  const renderSpellingField = (role: NameRole) => (
    <Fragment key={role}>
      {role === rolesToSpell[0] && (
        <Notice tone="warning" message={t('consent.start.spellingRequired')} />
      )}
      <TextField
        label={t(`consent.start.spellings.${role}`)}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={role === rolesToSpell[0]}
        {...bindTextField(form, role)}
      />
    </Fragment>
  );
  return (
    <>
      <FieldSummary
        fields={[
          { label: t('consent.fields.customer'), value: customer.name },
          { label: t('consent.fields.chartNumber'), value: customer.chart_no },
        ]}
      />
      {rolesToSpell
        .filter(role => role !== 'guardian')
        .map(renderSpellingField)}
      <Field
        label={t('consent.start.template')}
        error={getFieldError(form, 'template_id')}
      >
        <View
          role="radiogroup"
          aria-label={t('consent.start.template')}
          style={styles.templates}
        >
          {templates.map(({ id, title }) => (
            <ChoiceRow
              key={id}
              role="radio"
              label={title}
              isSelected={values.template_id === id}
              onPress={() => form.setFieldValue('template_id', id)}
            />
          ))}
        </View>
      </Field>
      <ProcedureField
        value={values.procedure_name}
        error={getFieldError(form, 'procedure_name')}
        onChange={name => form.setFieldValue('procedure_name', name)}
      />
      <Field label={t('consent.start.signer')}>
        <PillRow role="radiogroup" aria-label={t('consent.start.signer')}>
          {SIGNERS.map(signer => (
            <Pill
              key={signer}
              label={t(`consent.start.signers.${signer}`)}
              selected={values.signer === signer}
              onPress={() => form.setFieldValue('signer', signer)}
            />
          ))}
        </PillRow>
      </Field>
      {values.signer === 'guardian' && (
        <>
          <TextField
            label={t('consent.start.guardianName')}
            autoCapitalize="words"
            autoCorrect={false}
            {...bindTextField(form, 'name')}
          />
          {rolesToSpell.includes('guardian') && renderSpellingField('guardian')}
          <TextField
            label={t('consent.start.relationship')}
            placeholder={t('consent.start.relationshipExample')}
            {...bindTextField(form, 'relationship')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  templates: { gap: spacing.sm },
});
