import { themes } from './themes';

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair: string[]) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
}

it.each(Object.values(themes))('keeps text at 4.5:1 in the $name theme', ({ colors, tones }) => {
  const textColors = [colors.text, colors.secondary, colors.muted, colors.primary, colors.error];
  const fills = [colors.primaryFill, colors.primaryFillEnd, colors.errorFill, colors.toast];
  const colorPairs = [
    ...textColors.flatMap((text) =>
      [colors.page, colors.card, colors.track].map((surface) => [text, surface]),
    ),
    ...Object.values(tones).flatMap(({ foreground, background }) =>
      [background, colors.page, colors.card].map((surface) => [foreground, surface]),
    ),
    ...fills.map((fill) => [colors.onFill, fill]),
    [colors.toastAction, colors.toast],
  ];

  expect(colorPairs.filter(hasLowContrast)).toEqual([]);
});
