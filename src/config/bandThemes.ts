export type GradientColors = readonly [top: string, bottom: string];

/** A sky gradient above a ground strip. */
export interface Scene {
  skyColors: GradientColors;
  groundAsset: string;
}

export interface BandTheme {
  tileColors: GradientColors;
  edgeColor: string;
  /** A pale version of the tile color, for areas behind a picture. */
  tintColor: string;
  scene: Scene;
}

export const bandThemes = {
  age_0: {
    tileColors: ['#FFD95E', '#FFB930'],
    edgeColor: '#D98E0B',
    tintColor: '#FFF0CB',
    scene: { skyColors: ['#BFE6FF', '#F2FAFF'], groundAsset: 'scenes/farm' },
  },
  age_1: {
    tileColors: ['#FFB0C8', '#FF85AB'],
    edgeColor: '#D65A84',
    tintColor: '#FFE6EE',
    scene: { skyColors: ['#FFDDE6', '#FFF6EE'], groundAsset: 'scenes/garden' },
  },
  age_2: {
    tileColors: ['#8EDCFF', '#52BDF5'],
    edgeColor: '#2A8FC9',
    tintColor: '#DEF3FF',
    scene: { skyColors: ['#C4E8FF', '#F2FBFF'], groundAsset: 'scenes/town' },
  },
  age_3: {
    tileColors: ['#FFBE85', '#FF9950'],
    edgeColor: '#D66E24',
    tintColor: '#FFEBD3',
    scene: { skyColors: ['#FFE2B8', '#FFF8E8'], groundAsset: 'scenes/savanna' },
  },
  age_4: {
    tileColors: ['#7FE8D8', '#3ECFBC'],
    edgeColor: '#1C9F8F',
    tintColor: '#DAF7F1',
    scene: { skyColors: ['#BDEFFA', '#F4FDFF'], groundAsset: 'scenes/beach' },
  },
  age_5: {
    tileColors: ['#B4EA84', '#82D053'],
    edgeColor: '#57A22E',
    tintColor: '#E6F6D6',
    scene: { skyColors: ['#D2F2E2', '#F8FDEE'], groundAsset: 'scenes/forest' },
  },
  math_10: {
    tileColors: ['#FFA9A0', '#FF7F76'],
    edgeColor: '#D4524C',
    tintColor: '#FFE6E2',
    scene: { skyColors: ['#FFE9C4', '#FFFBEF'], groundAsset: 'scenes/meadow' },
  },
  math_20: {
    tileColors: ['#A9C0FF', '#7D9CFA'],
    edgeColor: '#526FD1',
    tintColor: '#E3EBFF',
    scene: { skyColors: ['#C9DBFF', '#F3F7FF'], groundAsset: 'scenes/snow' },
  },
  math_100: {
    tileColors: ['#D5BBFF', '#B48EF7'],
    edgeColor: '#8760CF',
    tintColor: '#F0E8FF',
    scene: { skyColors: ['#D3C4FB', '#F7F1FF'], groundAsset: 'scenes/moon' },
  },
} as const satisfies Record<string, BandTheme>;

export type BandId = keyof typeof bandThemes;

export const homeScene: Scene = bandThemes.age_0.scene;
export const albumScene: Scene = bandThemes.age_1.scene;
export const breakScene: Scene = { skyColors: ['#1B1F55', '#4A48A8'], groundAsset: 'scenes/night' };
