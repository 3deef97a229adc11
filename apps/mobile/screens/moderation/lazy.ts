export { ModerationScreen } from './ModerationScreen';
export { QueueListener } from './queries';
export { SuspendButton } from './SuspendButton';
export { SuspendedScreen } from './SuspendedScreen';
