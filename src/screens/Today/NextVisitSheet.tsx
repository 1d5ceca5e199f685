import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryFallback';
import { Sheet } from '../../components/Sheet';
import { useGetCustomerQuery, type Visit } from '../../services/api';
import { AppointmentEditor } from '../Appointments';

interface NextVisitSheetProps {
  visit: Visit;
  onClose(): void;
}

/** The appointment editor, started with the customer and the staff member of `visit`. */
export function NextVisitSheet({ visit, onClose }: NextVisitSheetProps) {
  const { t } = useTranslation();
  const query = useGetCustomerQuery({ id: visit.customer_id });
  return query.data ? (
    <AppointmentEditor
      initialValues={{ customer: query.data, staffId: visit.staff_id }}
      onClose={onClose}
    />
  ) : (
    <Sheet
      title={t('today.newAppointment')}
      isScrollable={false}
      onClose={onClose}
    >
      <QueryFallback query={query} />
    </Sheet>
  );
}
