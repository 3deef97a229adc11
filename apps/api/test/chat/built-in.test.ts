import { useTestApi } from '../support/test-api';
import { describeMessagingContract } from './messaging-contract';

describeMessagingContract(useTestApi());
