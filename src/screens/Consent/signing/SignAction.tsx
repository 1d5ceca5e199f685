import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { signConsent } from './signConsent';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { i18n } from '../../../i18n';
import {
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../../store/hooks';
import { colors, spacing } from '../../../styles';
import { isSignatureDrawn } from '../../../utils/signature';

function describeMissingInput(
  uncheckedCount: number,
  isDrawn: boolean,
): string | undefined {
  if (uncheckedCount === 0) {
    return isDrawn ? undefined : i18n.t('consent.signing.missingSignature');
  }
  return i18n.t(
    isDrawn ? 'consent.signing.missingChecks' : 'consent.signing.missingBoth',
    { count: uncheckedCount },
  );
}

/** The Sign button, with the reason why it is disabled. */
export function SignAction({ checkCount }: { checkCount: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { checkedItems, strokes, phase } = useAppSelector(
    state => state.signing,
  );
  const isOffline = useIsOffline();
  const missingInput = describeMissingInput(
    checkCount - checkedItems.length,
    isSignatureDrawn(strokes),
  );
  return (
    <View style={styles.action}>
      {phase === 'failed' && <Notice message={t('consent.signing.failed')} />}
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t('consent.signing.offline')}
        />
      )}
      <Text
        aria-live="polite"
        variant="caption"
        color={colors.textSecondary}
        style={styles.hint}
      >
        {missingInput ?? t('consent.signing.ready')}
      </Text>
      <Button
        label={t('consent.signing.sign')}
        disabled={missingInput !== undefined || isOffline}
        loading={phase === 'saving'}
        onPress={() => dispatch(signConsent())}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { gap: spacing.sm },
  hint: { textAlign: 'center' },
  button: { minHeight: 56 },
});
