import type { ThemeId } from '../lib/settings/settings';

export type ColorScheme = 'light' | 'dark';

/** `onX` is the colour of text on `x`; `xSoft` is a tinted background. */
export interface Palette {
  sun: string;
  onSun: string;
  sunText: string;
  sunSoft: string;
  shade: string;
  onShade: string;
  shadeText: string;
  shadeSoft: string;
  primary: string;
  onPrimary: string;
  primarySoft: string;
  background: string;
  surface: string;
  surfaceMuted: string;
  foreground: string;
  foregroundMuted: string;
  border: string;
  danger: string;
  onDanger: string;
  dangerSoft: string;
  scrim: string;
}

const LIGHT: Palette = {
  sun: '#FFB020',
  onSun: '#1E2340',
  sunText: '#8A5200',
  sunSoft: '#FFF0CC',
  shade: '#34437F',
  onShade: '#FFFFFF',
  shadeText: '#34437F',
  shadeSoft: '#E4E8F8',
  primary: '#0B7A75',
  onPrimary: '#FFFFFF',
  primarySoft: '#E6F4F1',
  background: '#FAF6EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F0E4',
  foreground: '#1E2340',
  foregroundMuted: '#62657A',
  border: '#EAE2D3',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerSoft: '#FCE9E6',
  scrim: 'rgba(18, 21, 42, 0.5)',
};

const DARK: Palette = {
  sun: '#FFBE45',
  onSun: '#12152A',
  sunText: '#FFBE45',
  sunSoft: '#3D3430',
  shade: '#7C8EDB',
  onShade: '#12152A',
  shadeText: '#A9B6F0',
  shadeSoft: '#2A3162',
  primary: '#4FD1C5',
  onPrimary: '#12152A',
  primarySoft: '#1F3A4E',
  background: '#12152A',
  surface: '#1D2140',
  surfaceMuted: '#292E54',
  foreground: '#F5F1E8',
  foregroundMuted: '#AEB1C6',
  border: '#2E335A',
  danger: '#FF9A8F',
  onDanger: '#12152A',
  dangerSoft: '#43263A',
  scrim: 'rgba(4, 5, 14, 0.66)',
};

/** Themes override the neutral and primary colours, and never sun or shade. */
export const PALETTES: Record<ThemeId, Record<ColorScheme, Palette>> = {
  meadow: { light: LIGHT, dark: DARK },
  blossom: {
    light: {
      ...LIGHT,
      primary: '#B02E68',
      primarySoft: '#FCE8F0',
      background: '#FFF5F7',
      surfaceMuted: '#FAEAEE',
      border: '#F3DCE3',
    },
    dark: {
      ...DARK,
      primary: '#FF9CC2',
      primarySoft: '#4A2745',
      background: '#1F1224',
      surface: '#2E1C36',
      surfaceMuted: '#3E2848',
      border: '#482F52',
    },
  },
  autumn: {
    light: {
      ...LIGHT,
      primary: '#A8431A',
      primarySoft: '#FCEBDF',
      background: '#FBF2E6',
      surfaceMuted: '#F6EADA',
      border: '#EEDCC4',
    },
    dark: {
      ...DARK,
      primary: '#FF9E70',
      primarySoft: '#4A2C20',
      background: '#1C1411',
      surface: '#2B1F1A',
      surfaceMuted: '#3B2C25',
      border: '#46342B',
    },
  },
  aurora: {
    light: {
      ...LIGHT,
      primary: '#6740C4',
      primarySoft: '#EEE9FC',
      background: '#F2F7F9',
      surfaceMuted: '#E8EFF4',
      border: '#DBE4EC',
    },
    dark: {
      ...DARK,
      primary: '#7BF0B8',
      primarySoft: '#16413F',
      background: '#081A24',
      surface: '#102A38',
      surfaceMuted: '#1A3A4A',
      border: '#214455',
    },
  },
};
