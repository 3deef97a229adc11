export { CallScreen } from './CallScreen';
export { CallsBackground } from './CallsBackground';
export { NotificationsRow } from './notification-settings';
