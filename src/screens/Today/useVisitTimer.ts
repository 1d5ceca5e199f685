import { useTranslation } from 'react-i18next';

import { getStatusTime } from './boardView';
import { countMinutesBetween, formatMinutes } from './waitTimes';
import type { IconName } from '../../components/Icon';
import type { Visit } from '../../services/api';
import { useAppSelector } from '../../store/hooks';
import { type Tone, visitStatusTones } from '../../styles';

const LONG_WAIT_MINUTES = 20;

interface VisitTimer {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** The visit's lateness, wait or treatment time. A clock tick renders the caller only if that changes. */
export function useVisitTimer(visit: Visit): VisitTimer | null {
  const { t } = useTranslation();
  const start = visit.status === 'discharged' ? null : getStatusTime(visit);
  const minutes = useAppSelector(state =>
    start ? countMinutesBetween(start, state.clock.currentMinute) : null,
  );
  if (minutes === null) {
    return null;
  }
  const duration = formatMinutes(minutes);
  if (visit.status === 'expected') {
    return minutes > 0
      ? {
          label: t('today.card.late', { duration }),
          tone: 'error',
          icon: 'clock-outline',
        }
      : null;
  }
  return visit.status === 'waiting' && minutes >= LONG_WAIT_MINUTES
    ? { label: duration, tone: 'error', icon: 'clock-alert-outline' }
    : {
        label: duration,
        tone: visitStatusTones[visit.status],
        icon: 'clock-outline',
      };
}
