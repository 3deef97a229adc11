import { describeMessagingContract } from '../apps/api/test/chat/messaging-contract';
import { startApiOnSynapse, useServer } from './support/synapse';

describeMessagingContract(useServer(startApiOnSynapse));
