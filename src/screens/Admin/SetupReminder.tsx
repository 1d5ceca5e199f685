import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SECTION_ICONS } from './sections';
import { useRemainingSetupStepCount } from './useAdminSummary';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';

/** Leads an administrator to the setup steps. It renders nothing once they are done, or for other roles. */
export function SetupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingCount = useRemainingSetupStepCount();
  if (remainingCount === 0) {
    return null;
  }
  return (
    <ListRow
      leading={
        <IconCircle size={40} icon={SECTION_ICONS.setup} tone="warning" />
      }
      title={t('admin.setup.reminder')}
      detail={t('admin.setup.remaining', { count: remainingCount })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Admin' })}
    />
  );
}
