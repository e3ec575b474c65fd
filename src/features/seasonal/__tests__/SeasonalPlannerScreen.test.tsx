import { fireEvent, screen } from '@testing-library/react-native';
import { TROMSO } from '../../../../dev/fixtures/aurora';
import { buildClimate, MOAB, REYKJAVIK } from '../../../../dev/fixtures/climate';
import { buildTool } from '../../../../dev/fixtures/tools';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import type { MetricName } from '../monthMetrics';
import { SeasonalPlannerView } from '../screens/SeasonalPlannerScreen.view';

function renderPlanner(
  { place = MOAB, data = buildClimate(), selectedMonth = 10 },
  metricName: MetricName = 'clear',
) {
  const onSelectMonth = jest.fn();
  renderWithProviders(
    <SeasonalPlannerView
      tool={buildTool('SeasonalPlanner', { status: 'loaded', place, data })}
      now={Date.parse('2027-01-15T12:00Z')}
      metricName={metricName}
      selectedMonth={selectedMonth}
      onSelectMetric={jest.fn()}
      onSelectMonth={onSelectMonth}
    />,
  );
  return { onSelectMonth };
}

it("shows the month's averages in the user's units", () => {
  renderPlanner({});

  expect(screen.getByText('21 of 31 days')).toBeOnTheScreen();
  expect(screen.getByText('Total 0.99 in')).toBeOnTheScreen();
  expect(screen.getByText('41° to 73°')).toBeOnTheScreen();
});

it.each<[MetricName, string]>([
  ['clear', 'Clearest: Jun, Oct'],
  ['rain', 'Driest: Jun'],
  ['temperature', 'Warmest: Jul'],
  ['daylight', 'Longest: Jun'],
])('points out the best months by %s', (metricName, expected) => {
  renderPlanner({}, metricName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('points out no month when all are alike', () => {
  renderPlanner({ data: buildClimate({ clearDayPercent: 0 }) });

  expect(screen.queryByText(/^Clearest/)).toBeNull();
});

it('shows a missing average as "No data", not as 0', () => {
  renderPlanner({ data: buildClimate({ clearDayPercent: null }) });

  expect(screen.getByText('No records for this place')).toBeOnTheScreen();
  expect(screen.queryByText('0%')).toBeNull();
});

it('steps from December to January', () => {
  const { onSelectMonth } = renderPlanner({ selectedMonth: 12 });

  fireEvent.press(screen.getByLabelText('Next month'));

  expect(onSelectMonth).toHaveBeenCalledWith(1);
});

it.each([
  [6, 'Midnight sun all month', 'Sun up all day'],
  [12, 'Polar night all month', 'Sun down all day'],
])('describes month %d in Tromsø as "%s"', (selectedMonth, expectedSummary, expectedRowText) => {
  renderPlanner({ place: TROMSO, selectedMonth });

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  expect(screen.getAllByText(expectedRowText)).toHaveLength(5);
});

it('marks a sunset after midnight', () => {
  renderPlanner({ place: REYKJAVIK, selectedMonth: 6 });

  expect(
    screen.getByLabelText('Jun 22: Sunrise 2:55 AM, Sunset 12:04 AM (+1 day)'),
  ).toBeOnTheScreen();
});
