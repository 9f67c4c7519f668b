import {
  avatarColors,
  brandColors,
  darkColors,
  gradients,
  lightColors,
  palette,
  tierColors,
  TIERS,
  type ColorRoles,
} from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type RolePair = [foreground: keyof ColorRoles, background: keyof ColorRoles];

const TEXT_ROLES = ['text', 'textMuted', 'primaryText', 'dangerText', 'warningText', 'sideAText', 'sideBText'] as const;
const BACKGROUND_ROLES = ['page', 'surface', 'surfaceMuted', 'highlight', 'tint'] as const;
const ROLE_PAIRS: RolePair[] = [
  ...TEXT_ROLES.flatMap((text) => BACKGROUND_ROLES.map((background): RolePair => [text, background])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onTint', 'tint'],
  ['onTint', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['dangerText', 'dangerTint'],
  ['warningText', 'warningTint'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
] as const)('%s scheme', (scheme, colors) => {
  test.each(ROLE_PAIRS)('%s is legible on %s', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(TIERS)('the %s tier colour is legible on a card', (tier) => {
    const contrast = getContrast(tierColors[tier][scheme], colors.surface);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(['text', 'textMuted', 'primaryText'] as const)(
  'brand %s is legible on every stop of the hero gradient',
  (role) => {
    const contrasts = gradients.hero.map((stop) => getContrast(brandColors[role], stop));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each([...avatarColors, ...gradients.sideA, ...gradients.sideB])('white is legible on %s', (background) => {
  expect(getContrast(palette.white, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
