import { screen } from '@testing-library/react-native';
import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { buildScene } from '../../../../dev/fixtures/scene';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { themes } from '../../../theme';
import { CaptureCanvas } from '../components/CaptureCanvas';

function renderInNightVision() {
  renderWithProviders(
    <CaptureCanvas
      scene={buildScene('sun', FORECAST_NOW)}
      onReady={jest.fn()}
      onError={jest.fn()}
    />,
    { themeName: 'nightVision' },
  );
}

test('the image keeps the standard colours in Night Vision', () => {
  renderInNightVision();

  expect(screen.getByText('Sunslate')).toHaveStyle({ color: themes.dark.colors.onSky });
});

test('the image’s text does not grow with the system’s text size', () => {
  renderInNightVision();

  expect(screen.getByText('Baker Beach')).toHaveProp('maxFontSizeMultiplier', 1);
});
