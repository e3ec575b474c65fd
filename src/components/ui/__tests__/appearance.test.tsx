import { fireEvent, renderHook, screen, within } from '@testing-library/react-native';
import Sun from 'lucide-react-native/icons/sun';
import { Dimensions, ScrollView } from 'react-native';
import { Icon, Screen, Text, TextField, useIsStacked } from '..';
import { FakeAppProviders } from '../../../../dev/testing/FakeAppProviders';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { themes } from '../../../theme';
import { CATEGORY_COLORS } from '../../../theme/categoryColors';
import { UserColorDot } from '../../ColorDot';

const { body, caption } = themes.light.typography;
const categoryColor = CATEGORY_COLORS[0].value;

afterEach(() => jest.restoreAllMocks());

function getVisibleLabel(label: string) {
  return screen.getByText(label, { includeHiddenElements: true });
}

it('shows the label of an empty field at the size of its text', () => {
  renderWithProviders(<TextField label="Email" value="" />);

  expect(getVisibleLabel('Email')).toHaveStyle({ fontSize: body.fontSize });
});

it('shrinks the label of an empty field that gets the focus', () => {
  renderWithProviders(<TextField label="Email" value="" />);

  fireEvent(screen.getByLabelText('Email'), 'focus');

  expect(getVisibleLabel('Email')).toHaveStyle({ fontSize: caption.fontSize });
});

it('leaves a time range in selectable text unchanged', () => {
  renderWithProviders(<Text selectable>Permit 4 – 7 PM</Text>);

  expect(screen.getByText(/^Permit/).children).toEqual(['Permit 4 – 7 PM']);
});

it.each([
  ['dark', categoryColor],
  ['nightVision', themes.nightVision.userColorOverride],
] as const)('in the %s theme, draws a category in %s', (themeName, expectedColor) => {
  renderWithProviders(<UserColorDot testID="dot" $color={categoryColor} $size={8} />, {
    themeName,
  });

  expect(screen.getByTestId('dot')).toHaveStyle({ backgroundColor: expectedColor });
});

it.each([
  [320, 1, false],
  [320, 1.3, true],
  [430, 1.3, false],
  [430, 1.6, true],
])('at width %d and font scale %d, useIsStacked returns %s', (width, fontScale, expected) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 844, scale: 3, fontScale });

  const { result } = renderHook(useIsStacked, { wrapper: FakeAppProviders });

  expect(result.current).toBe(expected);
});

it.each([
  [1.25, false, 25],
  [2, false, 30],
  [2, true, 20],
])('at font scale %d with fixed %s, draws an icon at %d pt', (fontScale, fixed, expectedSize) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

  renderWithProviders(<Icon icon={Sun} size={20} fixed={fixed} />);

  expect(screen.UNSAFE_getByType(Sun).props.size).toBe(expectedSize);
});

it.each([
  [1.35, false],
  [2, true],
])('on a short phone at font scale %d, the footer scrolls: %s', (fontScale, expected) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });

  renderWithProviders(<Screen footer={<Text>Save</Text>} />);

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrollView.queryByText('Save') !== null).toBe(expected);
});
