import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SECTION_ICONS } from './sections';
import { useRemainingSetupStepCount } from './useAdminSummary';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../styles';

/** Leads an administrator to the setup steps. It renders nothing once they are done, or for other roles. */
export function SetupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingCount = useRemainingSetupStepCount();
  if (remainingCount === 0) {
    return null;
  }
  return (
    <View style={styles.reminder}>
      <ListRow
        leading={
          <IconCircle size={40} icon={SECTION_ICONS.setup} tone="warning" />
        }
        title={t('admin.setup.reminder')}
        detail={t('admin.setup.remaining', { count: remainingCount })}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Admin',
            params: { section: 'setup' },
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { marginTop: spacing.md },
});
