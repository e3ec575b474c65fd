import { useNavigation } from '@react-navigation/native';
import { useIsPro } from '../../../hooks/useCurrentUser';
import { type ToolName, ToolsView } from './ToolsScreen.view';

export function ToolsScreen() {
  const navigation = useNavigation();
  const isPro = useIsPro();

  function openTool(name: ToolName) {
    if (name === 'Compare') {
      navigation.navigate('SavedLocations', { view: 'compare' });
    } else {
      navigation.navigate(name);
    }
  }

  return <ToolsView isPro={isPro} onOpen={openTool} />;
}
