import { PhotoViewer } from './PhotoViewer';
import { usePhotoItems } from './usePhotoItems';

interface CustomerPhotoViewerProps {
  customerId: string;
  initialPhotoId: string;
  onClose(): void;
}

/** The viewer over all of a customer's photos. */
export function CustomerPhotoViewer({
  customerId,
  ...viewerProps
}: CustomerPhotoViewerProps) {
  const { items, query } = usePhotoItems(customerId);
  return <PhotoViewer {...viewerProps} items={items} query={query} />;
}
