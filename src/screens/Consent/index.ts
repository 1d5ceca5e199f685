export { DocumentsTab } from './documents/DocumentsTab';
export { SigningScreen } from './signing/SigningScreen';
export { StartConsentSheet } from './start/StartConsentSheet';
export { ConsentTemplatesSection } from './templates/ConsentTemplatesSection';
export { useConsentUploads } from './uploads/useConsentUploads';
