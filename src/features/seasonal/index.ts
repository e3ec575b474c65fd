export { SeasonalPlannerScreen } from './screens/SeasonalPlannerScreen';
