import tokens from './tokens.json';

const WCAG_AA_RATIO = 4.5;

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const textPairs = [
  ...['foreground', 'secondary', 'link', 'success', 'warning', 'error'].flatMap((text) =>
    ['background', 'card', 'surface', 'raised'].map((ground) => [text, ground]),
  ),
  ...['background', 'card', 'surface'].map((ground) => ['muted', ground]),
  ['foreground', 'primary'],
  ['foreground', 'danger'],
];

test.each(textPairs)('%s text on %s meets WCAG AA', (text, ground) => {
  const ratio = (getLuminance(tokens.colors[text]) + 0.05) / (getLuminance(tokens.colors[ground]) + 0.05);
  expect(ratio).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});
