import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SignAction } from './SignAction';
import { SigningInputs } from './SigningInputs';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { ConsentSnapshot } from '../../../services/api';
import { useClinicToday } from '../../../store/hooks';
import { spacing, useLayout, useScaledWidth } from '../../../styles';
import { formatIsoDate } from '../../../utils/dates';
import { ConsentText } from '../ConsentText';
import { FieldSummary } from '../FieldSummary';
import { formatName } from '../formatting';
import { scaleTypography } from '../scaleTypography';

const PANEL_WIDTH = 440;

interface SigningFormProps {
  snapshot: ConsentSnapshot;
  textScale: number;
}

/** The text beside the inputs in a wide window, and above them otherwise. */
export function SigningForm({ snapshot, textScale }: SigningFormProps) {
  const { t } = useTranslation();
  const { isWide, isCompact } = useLayout();
  const panelWidth = useScaledWidth(PANEL_WIDTH);
  const today = useClinicToday();
  const fields = [
    {
      label: t('consent.fields.name'),
      value: formatName(
        snapshot.customer_name,
        snapshot.latin_spellings.customer,
      ),
    },
    { label: t('consent.fields.procedure'), value: snapshot.procedure_name },
    {
      label: t('consent.fields.date'),
      value: formatIsoDate(today, 'withYear'),
    },
  ];
  const document = (
    <View style={styles.document}>
      <Text
        variant="title"
        role="heading"
        style={scaleTypography('title', textScale)}
      >
        {snapshot.title}
      </Text>
      <FieldSummary fields={fields} textScale={textScale} />
      <ConsentText blocks={snapshot.blocks} textScale={textScale} />
    </View>
  );
  const inputs = <SigningInputs snapshot={snapshot} textScale={textScale} />;
  const action = <SignAction checkCount={snapshot.required_checks.length} />;

  if (!isWide) {
    const padding = !isCompact && styles.panelPadding;
    return (
      <ScrollView contentContainerStyle={styles.column}>
        <Card style={padding}>{document}</Card>
        <Card style={[styles.stackedPanel, padding]}>
          {inputs}
          {action}
        </Card>
      </ScrollView>
    );
  }
  return (
    <View style={styles.row}>
      <Card style={styles.documentCard}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.documentPadding}>
          {document}
        </ScrollView>
      </Card>
      <Card style={[styles.panel, { width: panelWidth }]}>
        <ScrollView contentContainerStyle={styles.panelContent}>
          {inputs}
        </ScrollView>
        <View style={styles.panelFooter}>{action}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingBottom: spacing.xl,
  },
  column: { gap: spacing.lg, paddingBottom: spacing.xl },
  document: { gap: spacing.sm },
  documentCard: { flex: 1, padding: 0 },
  documentPadding: { paddingHorizontal: 40, paddingVertical: 32 },
  panel: { maxWidth: '50%', padding: 0 },
  panelPadding: { padding: spacing.xxl },
  panelContent: { padding: spacing.xxl, paddingBottom: 0 },
  panelFooter: { padding: spacing.xxl, paddingTop: spacing.sm },
  stackedPanel: { gap: spacing.lg },
});
