import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ChartScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Customers')} />
    </Screen>
  );
}
