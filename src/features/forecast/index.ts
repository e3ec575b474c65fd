export { DayScreen } from './screens/DayScreen';
export { ForecastScreen } from './screens/ForecastScreen';
