import { darkTheme, lightTheme } from './theme';

// WCAG 2.2 success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface'];
const CONTAINERS = [
  'surfaceMuted',
  'primaryContainer',
  'successContainer',
  'warningContainer',
  'errorContainer',
];

const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...SURFACES, ...CONTAINERS],
  textSecondary: [...SURFACES, ...CONTAINERS],
  primaryText: [...SURFACES, 'surfaceMuted', 'primaryContainer'],
  success: [...SURFACES, 'successContainer'],
  warning: [...SURFACES, 'warningContainer'],
  error: [...SURFACES, 'errorContainer'],
  onPrimary: ['primary'],
  onError: ['error'],
  onDisabled: ['disabled'],
  onHero: ['heroStart', 'heroEnd'],
  onHeroSecondary: ['heroStart', 'heroEnd'],
  heroButtonText: ['onHero'],
  onPartner: ['partnerA', 'partnerB', 'formerPartner'],
  onToast: ['toast'],
  toastAccent: ['toast'],
};

const BACKGROUNDS_BY_GRAPHIC_COLOR = {
  inputBorder: SURFACES,
  primary: [...SURFACES, 'progressTrack'],
  progressStart: SURFACES,
  onSuccess: ['progressStart'],
  heroProgressStart: ['heroTrack'],
  chartPrimary: ['surface'],
  chartSecondary: ['surface'],
  chartBaseline: ['surface'],
  toastError: ['toast'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(backgroundsByForeground) {
  return Object.entries(backgroundsByForeground).flatMap(([foreground, backgrounds]) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

test('defines the same colours in both themes', () => {
  expect(Object.keys(darkTheme.colors).sort()).toEqual(Object.keys(lightTheme.colors).sort());
});

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s theme', (_, colors) => {
  test.each(listColorPairs(BACKGROUNDS_BY_TEXT_COLOR))(
    '%s on %s has text contrast',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(listColorPairs(BACKGROUNDS_BY_GRAPHIC_COLOR))(
    '%s on %s has graphic contrast',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
