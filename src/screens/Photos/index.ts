export { AddPhotosFlow } from './AddPhotosFlow';
export { CustomerPhotoViewer } from './CustomerPhotoViewer';
export { LatestPhotos } from './LatestPhotos';
export { PendingUploadsIndicator } from './PendingUploadsIndicator';
export { PhotosTab } from './PhotosTab';
export { ProcedureAttachments } from './ProcedureAttachments';
