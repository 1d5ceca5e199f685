import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import type { ConsentTemplateDetails } from '../../../services/api';
import { colors, spacing } from '../../../styles';
import { ChoiceRow } from '../ChoiceRow';
import { ConsentText, SHEET_TEXT_SCALE } from '../ConsentText';

export function TemplatePreview({
  template,
}: {
  template: ConsentTemplateDetails;
}) {
  const { t } = useTranslation();
  return (
    <View tabIndex={0} style={styles.preview}>
      <Text variant="title" role="heading">
        {template.title || t('consent.editor.untitled')}
      </Text>
      <ConsentText blocks={template.blocks} textScale={SHEET_TEXT_SCALE} />
      {template.required_checks.map((check, index) => (
        <ChoiceRow
          key={index}
          role="checkbox"
          label={check}
          isSelected={false}
        />
      ))}
      <Text variant="caption" color={colors.textSecondary}>
        {t('consent.editor.previewHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
});
