import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ScheduleScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Schedule')} />
    </Screen>
  );
}
