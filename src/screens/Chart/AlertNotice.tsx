import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { Customer } from '../../services/api';

export function AlertNotice({ alerts }: Pick<Customer, 'alerts'>) {
  const { t } = useTranslation();
  if (alerts === null) {
    return (
      <Notice
        tone="warning"
        icon="help-circle-outline"
        message={t('chart.alerts.notAsked')}
      />
    );
  }
  return alerts.length === 0 ? (
    <Notice
      tone="success"
      icon="check-circle-outline"
      message={t('chart.alerts.noneKnown')}
    />
  ) : (
    <Notice icon="alert-circle" message={alerts.join('\n')} />
  );
}
