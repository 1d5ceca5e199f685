import { useTranslation } from 'react-i18next';

import { useVisitStaffOptions } from './useAssignmentOptions';
import { changeVisit } from './visitCommands';
import { OfflineNotice } from '../../components/OfflineNotice';
import { OptionsDialog } from '../../components/OptionsDialog';
import type { Visit } from '../../services/api';
import { useAppDispatch, useIsOffline } from '../../store/hooks';

export function StaffDialog({
  visit,
  onClose,
}: {
  visit: Visit;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const options = useVisitStaffOptions(visit.appointment_id === null);

  function assignStaff(staffId: string | null) {
    const staffName = options.find(option => option.value === staffId)?.label;
    dispatch(changeVisit(visit, { staff_id: staffId, staff_name: staffName }));
  }

  return (
    <OptionsDialog
      title={t('today.staffTitle', { name: visit.customer_name })}
      options={options.map(option => ({ ...option, disabled: isOffline }))}
      selectedValue={visit.staff_id}
      onSelect={assignStaff}
      onClose={onClose}
    >
      <OfflineNotice />
    </OptionsDialog>
  );
}
