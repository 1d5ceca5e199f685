import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { StateView } from '../../../components/StateView';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../styles';

interface SignedViewProps {
  draftId: string;
  onExit(): void;
}

export function SignedView({ draftId, onExit }: SignedViewProps) {
  const { t } = useTranslation();
  const upload = useAppSelector(state => state.consentUploads[draftId]);
  const uploadState = upload?.error ? 'queued' : 'uploading';
  return (
    <Card style={styles.card}>
      <StateView
        icon="check"
        tone="success"
        title={t('consent.signed.title')}
        message={t(`consent.signed.${upload ? uploadState : 'saved'}`)}
        action={{
          label: t('consent.signed.exit'),
          icon: 'lock-outline',
          onPress: onExit,
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: spacing.xl },
});
