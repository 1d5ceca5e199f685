import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignaturePad } from './SignaturePad';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { ConsentSnapshot } from '../../../services/api';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { checkToggled, signatureCleared } from '../../../store/signingSlice';
import { colors, spacing } from '../../../styles';
import { ChoiceRow } from '../ChoiceRow';
import { formatSigner } from '../formatting';

const CHECK_TEXT_SCALE = 1.1;

interface SigningInputsProps {
  snapshot: ConsentSnapshot;
  textScale: number;
}

/** The required checks and the signature pad. */
export function SigningInputs({ snapshot, textScale }: SigningInputsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { checkedItems, strokes, phase } = useAppSelector(
    state => state.signing,
  );
  const checks = snapshot.required_checks;
  const isSaving = phase === 'saving';
  return (
    <View style={styles.inputs}>
      {checks.length > 0 && (
        <View style={styles.titleRow}>
          <Text variant="section" role="heading" style={styles.title}>
            {t('consent.signing.confirm')}
          </Text>
          <Badge
            tone={checkedItems.length === checks.length ? 'success' : 'warning'}
            label={t('consent.signing.progress', {
              checkedCount: checkedItems.length,
              totalCount: checks.length,
            })}
          />
        </View>
      )}
      {checks.map((check, index) => (
        <ChoiceRow
          key={index}
          role="checkbox"
          label={check}
          textScale={textScale * CHECK_TEXT_SCALE}
          isSelected={checkedItems.includes(index)}
          onPress={isSaving ? undefined : () => dispatch(checkToggled(index))}
        />
      ))}
      <View style={styles.titleRow}>
        <Text variant="section" role="heading" style={styles.title}>
          {t('consent.signing.signature')}
        </Text>
        <Button
          variant="text"
          label={t('common.clear')}
          disabled={isSaving || strokes.length === 0}
          onPress={() => dispatch(signatureCleared())}
        />
      </View>
      <SignaturePad disabled={isSaving} />
      <Text
        variant="caption"
        color={colors.textSecondary}
        style={styles.signer}
      >
        {formatSigner(snapshot)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  signer: { textAlign: 'center' },
});
