import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { useIsCondensed } from '../../components/useIsCondensed';
import type { Customer } from '../../services/api';

const MAX_BADGE_COUNT = 4;
const MAX_CONDENSED_BADGE_COUNT = 2;

/** The header's summary of the alerts, for a wrapping row. AlertNotice shows their full text. */
export function AlertBadges({ alerts }: Pick<Customer, 'alerts'>) {
  const { t } = useTranslation();
  const maxCount = useIsCondensed()
    ? MAX_CONDENSED_BADGE_COUNT
    : MAX_BADGE_COUNT;
  if (alerts === null) {
    return (
      <Badge
        tone="warning"
        icon="help-circle-outline"
        label={t('chart.alerts.notAsked')}
      />
    );
  }
  if (alerts.length === 0) {
    return (
      <Badge
        tone="neutral"
        hasEdge={false}
        label={t('chart.alerts.noneKnown')}
      />
    );
  }
  // The count of hidden alerts takes the last badge.
  const shownAlerts =
    alerts.length > maxCount ? alerts.slice(0, maxCount - 1) : alerts;
  const hiddenCount = alerts.length - shownAlerts.length;
  return (
    <>
      {shownAlerts.map((alert, index) => (
        <Badge key={index} tone="error" icon="alert-circle" label={alert} />
      ))}
      {hiddenCount > 0 && (
        <Badge
          tone="error"
          label={t('chart.alerts.more', { count: hiddenCount })}
        />
      )}
    </>
  );
}
