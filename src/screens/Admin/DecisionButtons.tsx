import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { spacing } from '../../styles';

export type Decision = 'approved' | 'rejected';

interface DecisionButtonsProps {
  /** Whom or what the decision concerns, for screen readers. */
  name: string;
  onDecide(decision: Decision): void;
}

export function DecisionButtons({ name, onDecide }: DecisionButtonsProps) {
  const { t } = useTranslation();
  return (
    <ButtonRow style={styles.row}>
      <Button
        variant="outlined"
        label={t('admin.requests.reject')}
        accessibilityLabel={t('admin.requests.rejectNamed', { name })}
        onPress={() => onDecide('rejected')}
      />
      <Button
        icon="check"
        label={t('admin.requests.approve')}
        accessibilityLabel={t('admin.requests.approveNamed', { name })}
        onPress={() => onDecide('approved')}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.lg },
});
