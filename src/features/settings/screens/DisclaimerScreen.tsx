import { useNavigation } from '@react-navigation/native';
import { Disclaimer } from '../../../components/Disclaimer';
import { Screen, ScreenHeader } from '../../../components/ui';

export function DisclaimerScreen() {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Disclaimer" onBack={navigation.goBack} />}>
      <Disclaimer />
    </Screen>
  );
}
