export { BriefScreen, BriefSettingsRow } from './BriefScreen';
