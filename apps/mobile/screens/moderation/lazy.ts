export { ModerationScreen } from './ModerationScreen';
export { QueueListener } from './queries';
export { ReportsScreen } from './ReportsScreen';
export { ReportSheetBody } from './ReportSheetBody';
export { SuspendButton } from './SuspendButton';
export { SuspendedScreen } from './SuspendedScreen';
