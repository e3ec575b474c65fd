// Metro defers named imports until first use. Sign-out must clear the chat even if it was not opened.
import './useChatStore';

export { AssistantScreen } from './screens/AssistantScreen';
