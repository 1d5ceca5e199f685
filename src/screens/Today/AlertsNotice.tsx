import { Notice } from '../../components/Notice';
import type { Visit } from '../../services/api';

/** Spells out what the alert mark on the card stands for. */
export function AlertsNotice({ visit }: { visit: Visit }) {
  return visit.alerts.length > 0 ? (
    <Notice icon="alert-circle" message={visit.alerts.join(' · ')} />
  ) : null;
}
