import { type ColorName, themes, type Tone } from '..';

const MIN_TEXT_CONTRAST = 4.5;
const ENHANCED_TEXT_CONTRAST = 7;
const TONES: Tone[] = ['primary', 'success', 'warning', 'neutral', 'danger'];

function parseChannels(hexColor: string) {
  const parseChannel = (index: number) => parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return { red: parseChannel(1), green: parseChannel(3), blue: parseChannel(5) };
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const linearizeChannel = (value: number) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  const { red, green, blue } = parseChannels(hexColor);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function buildColorPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({ foreground, background })),
  );
}

const TEXT_PAIRS = [
  ...buildColorPairs(['text', 'textMuted', ...TONES], ['background', 'surface', 'windowTint']),
  ...TONES.flatMap(tone => buildColorPairs([tone, 'text', 'textMuted'], [`${tone}Tint`])),
  ...buildColorPairs(['onSolid'], ['text', ...TONES]),
  ...buildColorPairs(['onSkyInverse'], ['onSky', 'onSkyGolden']),
];

function findPairsBelow(minContrast: number, colors: Record<ColorName, string>) {
  return TEXT_PAIRS.filter(
    pair => getContrast(colors[pair.foreground], colors[pair.background]) < minContrast,
  );
}

describe.each(Object.entries(themes))('%s theme', (_name, { colors, skies, illustration }) => {
  it('keeps text legible on every surface', () => {
    expect(findPairsBelow(MIN_TEXT_CONTRAST, colors)).toEqual([]);
  });

  it('keeps muted text legible on the upper stops of every sky', () => {
    const stops = Object.values(skies).flatMap(sky => sky.slice(0, 2));

    expect(stops.filter(stop => getContrast(colors.onSkyMuted, stop) < MIN_TEXT_CONTRAST)).toEqual(
      [],
    );
  });

  it.each(['onSkyGolden', 'onSkyBlue'] as const)('keeps %s legible on the ridge', name => {
    expect(getContrast(colors[name], illustration.ridge)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

it('gives Full Sun enhanced contrast', () => {
  expect(findPairsBelow(ENHANCED_TEXT_CONTRAST, themes.fullSun.colors)).toEqual([]);
});

it('uses only red and black in Night Vision', () => {
  const hexColors = JSON.stringify(themes.nightVision).match(/#[0-9A-F]{6}/g);

  const otherHues = hexColors?.filter(hexColor => {
    const { red, green, blue } = parseChannels(hexColor);
    return Math.max(green, blue) > red * 0.3;
  });

  expect(otherHues).toEqual([]);
});
