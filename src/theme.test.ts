import { COLORS_BY_SCHEME, getTint, TONES } from './theme';

const MIN_CONTRAST = 4.5;

function parseChannels(color) {
  return color
    .slice(1)
    .match(/../g)
    .map((hex) => parseInt(hex, 16) / 255);
}

/** The WCAG relative luminance of `color`, which can have an alpha channel, over the opaque `surface`. */
function calculateLuminance(color, surface) {
  const [red, green, blue, alpha = 1] = parseChannels(color);
  const surfaceChannels = parseChannels(surface);
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map((channel, index) => channel * alpha + surfaceChannels[index] * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue;
}

function calculateContrast(textColor, surface, overlay = surface) {
  const luminances = [textColor, overlay].map((color) => calculateLuminance(color, surface) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('black on white has a contrast of 21', () => {
  expect(calculateContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each(Object.entries(COLORS_BY_SCHEME))('in the %s theme', (_, colors) => {
  describe.each(TONES)('%s text', (tone) => {
    test.each(['background', 'card', 'field'])('is legible on a %s', (surface) => {
      expect(calculateContrast(colors[tone], colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(['background', 'card'])('is legible on its own tint over a %s', (surface) => {
      expect(calculateContrast(colors[tone], colors[surface], getTint(colors[tone]))).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    });
  });

  test.each(['primary', 'success', 'warning', 'danger'])(
    'secondary text is legible on a %s banner',
    (tone) => {
      expect(
        calculateContrast(colors.secondary, colors.background, getTint(colors[tone])),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  test("a primary button's label is legible", () => {
    expect(calculateContrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
