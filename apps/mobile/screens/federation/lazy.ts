export { BlockedServersScreen } from './BlockedServersScreen';
export { FederationScreen } from './FederationScreen';
export { BlockedServersRow, FederationRow } from './rows';
