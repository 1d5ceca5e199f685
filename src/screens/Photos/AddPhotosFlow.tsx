import { useState } from 'react';

import { CameraOverlay } from './CameraOverlay';
import { LibrarySheet } from './LibrarySheet';
import type { PhotoFormValues } from './PhotoFields';
import type { PhotoCustomer } from './photoItems';
import type { PhotoKind } from '../../services/api';
import type { PhotoBatch } from '../../services/uploads/enqueuePhotos';
import { useProfile } from '../../store/hooks';

export type PhotoSource = 'camera' | 'library';

interface AddPhotosFlowProps {
  customer: PhotoCustomer;
  /** Attaches the photos to this procedure record. */
  procedureRecordId?: string;
  initialSource?: PhotoSource;
  initialKind?: PhotoKind;
  initialBodyArea?: string;
  onClose(): void;
}

/** Adds photos from the camera or the library. It works offline. */
export function AddPhotosFlow({
  customer,
  procedureRecordId,
  initialSource = 'camera',
  initialKind = 'progress',
  initialBodyArea = '',
  onClose,
}: AddPhotosFlowProps) {
  const { staff_id: photographerId } = useProfile();
  const [source, setSource] = useState(initialSource);
  const [values, setValues] = useState<PhotoFormValues>({
    kind: initialKind,
    body_area: initialBodyArea,
    note: '',
  });
  const batch: PhotoBatch = {
    customerName: customer.name,
    details: {
      ...values,
      customer_id: customer.id,
      photographer_id: photographerId,
      procedure_record_id: procedureRecordId,
    },
  };

  return source === 'camera' ? (
    <CameraOverlay
      batch={batch}
      onChangeValues={changes => setValues({ ...values, ...changes })}
      onOpenLibrary={() => setSource('library')}
      onClose={onClose}
    />
  ) : (
    <LibrarySheet batch={batch} onClose={onClose} />
  );
}
