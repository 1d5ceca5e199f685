import { type Customer, useGetChartSummaryQuery } from '../../services/api';
import { AppointmentEditor } from '../Appointments';
import { StartConsentSheet } from '../Consent';
import { AddPhotosFlow, CustomerPhotoViewer } from '../Photos';

export type ChartAction =
  | { type: 'consent' | 'addPhotos' | 'book' }
  | { type: 'viewPhoto'; photoId: string };

interface ChartActionOverlayProps {
  customer: Customer;
  action: ChartAction;
  onClose(): void;
}

/** What the header's and the sidebar's controls open. It is mounted outside both, which a rotation remounts. */
export function ChartActionOverlay({
  customer,
  action,
  onClose,
}: ChartActionOverlayProps) {
  const visit = useGetChartSummaryQuery({ id: customer.id }).currentData?.visit;
  switch (action.type) {
    case 'consent':
      return (
        <StartConsentSheet
          customerId={customer.id}
          procedureName={visit?.procedure_type ?? undefined}
          onClose={onClose}
        />
      );
    case 'addPhotos':
      return <AddPhotosFlow customer={customer} onClose={onClose} />;
    case 'book':
      return (
        <AppointmentEditor initialValues={{ customer }} onClose={onClose} />
      );
    case 'viewPhoto':
      return (
        <CustomerPhotoViewer
          customerId={customer.id}
          initialPhotoId={action.photoId}
          onClose={onClose}
        />
      );
  }
}
