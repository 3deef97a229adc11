export { BlockedServersScreen } from './BlockedServersScreen';
export { FederationScreen } from './FederationScreen';
export { PeopleScreen } from './PeopleScreen';
export { ReplyScreen } from './ReplyScreen';
export { BlockedServersRow, FederationRow } from './rows';
