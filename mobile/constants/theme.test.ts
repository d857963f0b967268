import { themes } from './theme';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.values(themes))(
  '$scheme text keeps a contrast of 4.5 on what it sits on',
  ({ colors, gradients }) => {
    const cards = [colors.surface, colors.raised, colors.page, colors.inset];
    const tones = ['accent', 'danger', 'success', 'warning'];
    const pairs = [
      ...['ink', 'body', 'muted'].map((name) => [
        name,
        [...cards, colors.divider, ...gradients.home.colors],
      ]),
      ...tones.map((name) => [name, [...cards, colors[`${name}Soft`]]]),
      ['onInk', [colors.ink]],
      ['white', [colors.plum, colors.successFill, colors.warningFill, colors.dangerFill]],
    ];
    const tooFaint = pairs.flatMap(([name, grounds]) =>
      grounds
        .filter((ground) => !(contrast(colors[name], ground) >= 4.5))
        .map((ground) => `${name} on ${ground}`),
    );
    expect(tooFaint).toEqual([]);
  },
);
