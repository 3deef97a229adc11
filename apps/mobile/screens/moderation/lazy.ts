export { ModerationScreen } from './ModerationScreen';
export { QueueListener } from './queries';
export { ReportsScreen } from './ReportsScreen';
export { SuspendButton } from './SuspendButton';
export { SuspendedScreen } from './SuspendedScreen';
