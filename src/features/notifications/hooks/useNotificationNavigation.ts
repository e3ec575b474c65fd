import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../../services';

/** Opens the screen that a tapped notification is about. Call it once inside the signed-in stack. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();
  useEffect(
    () =>
      push.onReceive(({ kind, shootId }) => {
        if (kind === 'calendarSync') {
          navigation.navigate('CalendarSync');
        } else if (shootId) {
          navigation.navigate('ShootDetail', { shootId });
        }
      }),
    [navigation, push],
  );
}
