import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { Visit } from '../../services/api';
import { isOnBoard } from '../../store/boardSlice';
import {
  useAppSelector,
  useClinicToday,
  useIsOffline,
} from '../../store/hooks';
import { selectVisits } from '../../store/pendingVisitsSlice';

interface ExistingVisitNoticeProps {
  customerId: string;
  /** Offered if the customer is expected. */
  onCheckIn(visit: Visit): void;
}

/** Warns before a customer who is expected or already here gets a second card. */
export function ExistingVisitNotice({
  customerId,
  onCheckIn,
}: ExistingVisitNoticeProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const isOffline = useIsOffline();
  const existingVisit = useAppSelector(selectVisits).find(
    visit =>
      visit.customer_id === customerId &&
      visit.status !== 'discharged' &&
      isOnBoard(visit, today, today),
  );
  if (!existingVisit) {
    return null;
  }

  const checkInAction = {
    label: t('today.walkInForm.useBooking'),
    onPress: () => onCheckIn(existingVisit),
  };
  return (
    <Notice
      tone="warning"
      message={t('today.walkInForm.alreadyOnBoard', {
        name: existingVisit.customer_name,
        status: t(`common.visitStatuses.${existingVisit.status}`),
      })}
      action={
        existingVisit.status === 'expected' && !isOffline
          ? checkInAction
          : undefined
      }
    />
  );
}
