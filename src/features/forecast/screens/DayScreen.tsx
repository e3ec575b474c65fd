import { SkyStatusBar } from '../../../components/SkyStatusBar';
import type { ScreenProps } from '../../../types/routes';
import { usePlaceForecast } from '../hooks/usePlaceForecast';
import { DayView } from './DayScreen.view';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>) {
  const state = usePlaceForecast(route.params.place);

  return (
    <>
      <SkyStatusBar />
      <DayView
        state={state}
        localDate={route.params.date}
        onChangeDate={date => navigation.setParams({ date })}
        onBack={navigation.goBack}
      />
    </>
  );
}
