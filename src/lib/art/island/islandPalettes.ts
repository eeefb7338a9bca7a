import type { ThemeId } from '../../settings/settings';

export type SkyPhase = 'day' | 'dusk' | 'night';

type SkyGradient = readonly [top: string, middle: string, bottom: string];

export interface IslandPalette {
  grass: string;
  grassLight: string;
  grassEdge: string;
  soil: string;
  rock: string;
  stone: string;
  water: string;
  door: string;
  crystal: string;
  /** Petals, leaves or flakes, on the grass and in the air. */
  speckles: readonly [string, string];
  hasAurora: boolean;
  skies: Record<SkyPhase, SkyGradient>;
  /** Replaces the day sky under the dark colour scheme. */
  dimDaySky: SkyGradient;
}

export const ISLAND_PALETTES: Record<ThemeId, IslandPalette> = {
  meadow: {
    grass: '#A3D86E',
    grassLight: '#B9E585',
    grassEdge: '#68B554',
    soil: '#B57E52',
    rock: '#A6765A',
    stone: '#DAD3C3',
    water: '#6CCBEA',
    door: '#1E9A92',
    crystal: '#FFCB52',
    speckles: ['#FFFDF6', '#FFE070'],
    hasAurora: false,
    skies: {
      day: ['#7CC8F0', '#BFE8F2', '#FDF3D4'],
      dusk: ['#4B4C9C', '#F09A98', '#FFD79A'],
      night: ['#0E1338', '#232C66', '#45478A'],
    },
    dimDaySky: ['#1F5AA6', '#3E8CC7', '#7FBFD6'],
  },
  blossom: {
    grass: '#B9E2A0',
    grassLight: '#D3EFB8',
    grassEdge: '#F29DBE',
    soil: '#BE8C83',
    rock: '#AE839A',
    stone: '#F3E2E4',
    water: '#8FD5F0',
    door: '#D9558F',
    crystal: '#FFC2DD',
    speckles: ['#FF9FC4', '#FFF0F5'],
    hasAurora: false,
    skies: {
      day: ['#F9B9D4', '#FBDDE8', '#FFF4E4'],
      dusk: ['#743F8F', '#F58DB2', '#FFD3B8'],
      night: ['#1F0F33', '#46215C', '#7D4178'],
    },
    dimDaySky: ['#8C3D78', '#BC6A9B', '#DFA0B6'],
  },
  autumn: {
    grass: '#DDC968',
    grassLight: '#EBDC8A',
    grassEdge: '#D98A35',
    soil: '#A3683F',
    rock: '#96604A',
    stone: '#DECDB4',
    water: '#6FBFCB',
    door: '#BF4724',
    crystal: '#FF9F43',
    speckles: ['#DB532B', '#F59A2E'],
    hasAurora: false,
    skies: {
      day: ['#F7C386', '#FBE0B2', '#FDF2DC'],
      dusk: ['#7A3750', '#EE8453', '#FFCE7A'],
      night: ['#1A1024', '#3D2340', '#70403F'],
    },
    dimDaySky: ['#8F4527', '#C27540', '#DDA968'],
  },
  aurora: {
    grass: '#D5EDF0',
    grassLight: '#EDF9FA',
    grassEdge: '#9CCBDF',
    soil: '#7C86B5',
    rock: '#6872A8',
    stone: '#BCC6E6',
    water: '#62E0D2',
    door: '#7650D6',
    crystal: '#8DF5CE',
    speckles: ['#FFFFFF', '#B7A6F5'],
    hasAurora: true,
    skies: {
      day: ['#A9B8F5', '#BCE6EE', '#E6FAEE'],
      dusk: ['#333487', '#9479D1', '#A5E8D5'],
      night: ['#04141F', '#0B3346', '#1D5A66'],
    },
    dimDaySky: ['#34479E', '#3F83B5', '#6CBDBB'],
  },
};
