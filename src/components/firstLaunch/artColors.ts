/** Illustrations keep these colours in light and dark. Only their sky changes. */
export const ART_COLORS = {
  sun: '#FFB020',
  sunCore: '#FFC94D',
  sunlight: '#FFE7A8',
  shade: '#34437F',
  ink: '#1E2340',
  white: '#FFFFFF',
  window: '#FFF8E8',
  pavement: '#FCEDC8',
  pavementShade: '#BDBFDF',
  teal: '#0B7A75',
  grass: '#A6D77E',
  leaf: '#4F9B5B',
  leafLight: '#76B86B',
  trunk: '#7A4B38',
  soil: '#B8865F',
  soilDark: '#93664B',
  water: '#8FCDE6',
};

export interface HouseColors {
  wall: string;
  wallDark: string;
  roof: string;
}

export const HOUSE_COLORS = {
  coral: { wall: '#F29C83', wallDark: '#D97D6B', roof: '#B9584C' },
  mint: { wall: '#8CCBBE', wallDark: '#66ABA3', roof: '#3F8583' },
  butter: { wall: '#F8D48A', wallDark: '#E2B36B', roof: '#C9744F' },
  lilac: { wall: '#B9B4E4', wallDark: '#9893CD', roof: '#65659F' },
  rose: { wall: '#F6BDC0', wallDark: '#DE9BA5', roof: '#B9677A' },
} satisfies Record<string, HouseColors>;

/** Gradient stops from the top. */
export const SKY_COLORS = {
  golden: { light: ['#FFD98A', '#FFF6E0'], dark: ['#2A3162', '#E79A6B'] },
  cool: { light: ['#D5DDF7', '#F1F3FC'], dark: ['#1D2140', '#333C78'] },
  fresh: { light: ['#BFE5F2', '#EDF8F0'], dark: ['#1D2140', '#24566A'] },
};
