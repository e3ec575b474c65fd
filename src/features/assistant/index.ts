export { AssistantScreen } from './screens/AssistantScreen';
export { useChatStore } from './useChatStore';
