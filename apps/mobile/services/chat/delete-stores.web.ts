export { deleteAllStores as deleteStores } from '@investor-network/chat-engine/databases';
