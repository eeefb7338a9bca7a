/** Every colour of the art is `#RRGGBB`. */
const CHANNEL_OFFSETS = [1, 3, 5];

export const WHITE = '#FFFFFF';
export const INK = '#1E2340';

function combineChannels(
  first: string,
  second: string,
  combine: (first: number, second: number) => number,
): string {
  const channels = CHANNEL_OFFSETS.map(offset => {
    const value = combine(
      parseInt(first.slice(offset, offset + 2), 16),
      parseInt(second.slice(offset, offset + 2), 16),
    );
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Returns `from` at a `fraction` of 0 and `to` at 1. */
export function mixColors(from: string, to: string, fraction: number): string {
  return combineChannels(from, to, (a, b) => a + (b - a) * fraction);
}

/** Returns `color` as seen under a light of `lightColor`. */
export function multiplyColors(color: string, lightColor: string): string {
  return combineChannels(color, lightColor, (a, b) => (a * b) / 255);
}

export function lightenColor(color: string, fraction = 0.3): string {
  return mixColors(color, '#FFFDF0', fraction);
}

/** Multiplies by a cool tone, which keeps a shadow saturated where black would dull it. */
export function darkenColor(color: string, fraction = 0.3): string {
  return mixColors(color, multiplyColors(color, '#7A5C8C'), fraction);
}
