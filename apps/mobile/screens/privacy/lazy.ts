export { DeletionScreen } from './DeletionScreen';
export { LegalScreen } from './LegalScreen';
export { PrivacySettings } from './PrivacySettings';
