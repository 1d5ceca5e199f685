import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components/OptionsDialog';
import { SelectField } from '../../../components/SelectField';
import { useListCustomerVisitsQuery } from '../../../services/api';
import { useClinicTimezone } from '../../../store/hooks';
import { toClinicTime } from '../../../utils/clinicTime';
import type { IsoDate } from '../../../utils/dates';
import { joinFacts } from '../chartText';

interface VisitFieldProps {
  customerId: string;
  date: IsoDate;
  value: string | null;
  onChange(visitId: string | null): void;
}

/** Chooses among the customer's visits on `date`. */
export function VisitField({
  customerId,
  date,
  value,
  onChange,
}: VisitFieldProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const { currentData: visits = [] } = useListCustomerVisitsQuery({
    id: customerId,
    date,
  });
  const options: Option<string | null>[] = visits.map(visit => ({
    value: visit.id,
    label: joinFacts(
      visit.checked_in_at
        ? t('chart.procedures.checkedIn', {
            time: toClinicTime(visit.checked_in_at, timezone),
          })
        : t(`common.visitStatuses.${visit.status}`),
      visit.procedure_type,
    ),
  }));
  return (
    <SelectField
      label={t('chart.procedures.visit')}
      options={[
        ...options,
        { value: null, label: t('chart.procedures.noVisit') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
