import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import {
  compareNewestFirst,
  matchesFilter,
  type PhotoFilter,
  type PhotoItem,
} from './photoItems';
import { api, type Photo } from '../../services/api';
import {
  type PagedQuery,
  usePagedQuery,
} from '../../services/api/usePagedQuery';
import { useAppSelector, useClinicTimezone } from '../../store/hooks';
import { selectUploads } from '../../store/uploadsSlice';
import { toClinicDate } from '../../utils/clinicTime';

/** The customer's photos in the upload queue, or only those attached to `procedureRecordId`. */
export function useQueuedItems(
  customerId: string,
  procedureRecordId?: string,
): PhotoItem[] {
  const timezone = useClinicTimezone();
  // Selects no status or progress, so that only a photo's own tile re-renders during its upload.
  const records = useAppSelector(
    state =>
      selectUploads(state)
        .filter(
          ({ details }) =>
            details.customer_id === customerId &&
            (!procedureRecordId ||
              details.procedure_record_id === procedureRecordId),
        )
        .map(upload => upload.result?.photo ?? upload.details),
    shallowEqual,
  );
  return useMemo(
    () =>
      records.map(record => ({
        ...record,
        taken_on: toClinicDate(record.taken_at, timezone),
      })),
    [records, timezone],
  );
}

/** Newest first. A photo that is in both lists appears once, as the server has it. */
export function mergeItems(
  storedPhotos: Photo[],
  queuedItems: PhotoItem[],
): PhotoItem[] {
  const storedIds = new Set(storedPhotos.map(photo => photo.id));
  return [
    ...queuedItems.filter(item => !storedIds.has(item.id)),
    ...storedPhotos,
  ].sort(compareNewestFirst);
}

/** A customer's stored and queued photos. `items` holds the queued ones even if `query` fails. */
export function usePhotoItems(
  customerId: string,
  filter: PhotoFilter = {},
): { items: PhotoItem[]; query: PagedQuery<Photo> } {
  const { kind, date, bodyArea } = filter;
  const query = usePagedQuery(api.endpoints.listPhotos, {
    id: customerId,
    kind,
    date,
    bodyArea,
  });
  const queuedItems = useQueuedItems(customerId);
  const items = useMemo(
    () =>
      mergeItems(
        query.items ?? [],
        queuedItems.filter(item =>
          matchesFilter(item, { kind, date, bodyArea }),
        ),
      ),
    [query.items, queuedItems, kind, date, bodyArea],
  );
  return { items, query };
}
