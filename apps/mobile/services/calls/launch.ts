/** A call can start the app's code with no screen. */
export { watchForCalls as watchForCallsAtLaunch } from './call-manager';
