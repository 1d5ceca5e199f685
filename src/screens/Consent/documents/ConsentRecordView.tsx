import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { ConsentRecord } from '../../../services/api';
import { useClinicTimezone } from '../../../store/hooks';
import { spacing } from '../../../styles';
import { ChoiceRow } from '../ChoiceRow';
import { ConsentText, SHEET_TEXT_SCALE } from '../ConsentText';
import { FieldSummary } from '../FieldSummary';
import { formatInstant, formatName, formatSigner } from '../formatting';
import { SignatureCanvas } from '../SignatureCanvas';

const MAX_SIGNATURE_WIDTH = 430;

/** What was signed, from the stored snapshot and strokes. */
export function ConsentRecordView({ record }: { record: ConsentRecord }) {
  const { t } = useTranslation();
  const clinicTimezone = useClinicTimezone();
  const { summary, snapshot, signature } = record;
  const timezone = snapshot?.timezone ?? clinicTimezone;
  const formatTime = (instant: string | null) =>
    instant === null
      ? t('consent.documents.unknown')
      : formatInstant(instant, timezone);
  const procedureField = {
    label: t('consent.fields.procedure'),
    value: summary.procedure_name,
  };
  const witnessFields = [
    {
      label: t('consent.fields.witness'),
      value: formatName(
        summary.witness_name,
        snapshot?.latin_spellings.witness,
      ),
    },
    {
      label: t('consent.fields.signedAt'),
      value: formatTime(summary.signed_at),
    },
    {
      label: t('consent.fields.version'),
      value: String(summary.template_version),
    },
  ];
  return (
    <View tabIndex={0} style={styles.record}>
      {summary.status === 'voided' && (
        <Notice
          icon="file-cancel-outline"
          message={t('consent.documents.voidDetails', {
            time: formatTime(summary.voided_at),
            name:
              summary.voided_by_name ?? t('consent.documents.desktopProgram'),
            reason: summary.void_reason ?? t('consent.documents.unknown'),
          })}
        />
      )}
      <Text variant="title" role="heading">
        {summary.title}
      </Text>
      {snapshot && signature ? (
        <>
          <FieldSummary
            fields={[
              {
                label: t('consent.fields.customer'),
                value: formatName(
                  snapshot.customer_name,
                  snapshot.latin_spellings.customer,
                ),
              },
              {
                label: t('consent.fields.chartNumber'),
                value: snapshot.chart_no,
              },
              procedureField,
            ]}
          />
          <ConsentText blocks={snapshot.blocks} textScale={SHEET_TEXT_SCALE} />
          {snapshot.required_checks.length > 0 && (
            <Text
              variant="cardTitle"
              role="heading"
              style={styles.sectionTitle}
            >
              {t('consent.pdf.checks')}
            </Text>
          )}
          {snapshot.required_checks.map((check, index) => (
            <ChoiceRow
              key={index}
              role="checkbox"
              label={check}
              isSelected={signature.checked_items.includes(index)}
            />
          ))}
          <Text variant="cardTitle" role="heading" style={styles.sectionTitle}>
            {t('consent.pdf.signature')}
          </Text>
          <View style={styles.signature}>
            <SignatureCanvas
              label={t('consent.pdf.signature')}
              strokes={signature.strokes}
            />
          </View>
          <FieldSummary
            hasColumns
            fields={[
              {
                label: t('consent.fields.signer'),
                value: formatSigner(snapshot),
              },
              ...witnessFields,
            ]}
          />
        </>
      ) : (
        <>
          <FieldSummary
            hasColumns
            fields={[procedureField, ...witnessFields]}
          />
          <Notice
            tone="info"
            icon="information-outline"
            message={t('consent.documents.pdfOnly')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: spacing.sm },
  signature: { maxWidth: MAX_SIGNATURE_WIDTH },
  sectionTitle: { marginTop: spacing.sm },
});
