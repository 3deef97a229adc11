export { NoticeSettingsRow, NoticeSettingsScreen } from './NoticeSettingsScreen';
export { NoticesListener, NoticesScreen } from './NoticesScreen';
