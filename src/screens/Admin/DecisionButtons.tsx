import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing, useLayout } from '../../styles';

export type Decision = 'approved' | 'rejected';

interface DecisionButtonsProps {
  /** Whom or what the decision concerns, for screen readers. */
  name: string;
  onDecide(decision: Decision): void;
}

export function DecisionButtons({ name, onDecide }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <View style={styles.row}>
      <Button
        variant="outlined"
        label={t('admin.requests.reject')}
        accessibilityLabel={t('admin.requests.rejectNamed', { name })}
        onPress={() => onDecide('rejected')}
        style={isCompact && styles.fill}
      />
      <Button
        icon="check"
        label={t('admin.requests.approve')}
        accessibilityLabel={t('admin.requests.approveNamed', { name })}
        onPress={() => onDecide('approved')}
        style={isCompact && styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
  fill: { flexGrow: 1 },
});
