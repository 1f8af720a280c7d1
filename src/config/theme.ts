export const colors = {
  text: '#22264B',
  mutedText: '#5C6288',
  white: '#FFFFFF',
  whiteEdge: '#D5D8EA',
  translucentWhite: '#FFFFFF8C',
  faintWhite: '#FFFFFF2E',
  scrim: '#22264B73',

  primary: '#5468D4',
  primaryEdge: '#3A4AA6',
  primaryText: '#4456BE',
  primaryLight: '#A9B5F2',
  primaryTint: '#F0EEFB',
  secondary: '#FFD95E',
  secondaryEdge: '#D98E0B',
  logoAccent: '#C75400',

  card: '#FFFDF7',
  cardEdge: '#E8DCC2',
  track: '#F0E9D8',
  inactiveDot: '#DFE2EE',
  slotBorder: '#A3A9CC',
  parentBackground: '#FBF7EF',
  parentBorder: '#EAE3D3',
  inputBorder: '#8A8FB0',

  success: '#35B56A',
  successEdge: '#238A4E',
  successText: '#1B7440',
  successTint: '#E3F6EA',
  hint: '#FFC93C',
  error: '#C4302F',
  errorEdge: '#8F1F1F',
  errorTint: '#FFEEEB',
  recording: '#E03B40',

  firstOperand: '#E03B40',
  firstOperandTint: '#FFE5E1',
  secondOperand: '#2F74D8',
  secondOperandTint: '#DEEDFF',
  counterGrid: '#FFF3D9',
  counterGridEdge: '#E6D2A0',
  counterWell: '#E9DFC9',

  albumPage: '#FFF1D6',
  nightText: '#E2E3FF',
  starlight: '#FFF2B0',
  rewardGlow: '#6673DC',
} as const;

/** Backgrounds of icon chips and decorative cards. */
export const tints = {
  yellow: '#FFE9A8',
  blue: '#CDEBFF',
  green: '#DAF5CE',
  pink: '#FFD9E4',
  violet: '#E6DAFF',
  teal: '#CFF5EC',
  red: '#FFDEDA',
} as const;

export interface BlockColors {
  face: string;
  edge: string;
  tint: string;
}

export const blockColors = {
  tens: { face: '#936FEA', edge: '#7250C8', tint: '#F0E9FF' },
  ones: { face: '#FFB930', edge: '#D98E0B', tint: '#FFF3D6' },
  firstOperand: { face: '#F4575B', edge: '#C22C31', tint: colors.firstOperandTint },
  secondOperand: { face: '#4A90F0', edge: '#245FB8', tint: colors.secondOperandTint },
} as const satisfies Record<string, BlockColors>;

export const shadows = {
  raised: '0 8px 14px #22264B1A',
  badge: '0 2px 4px #22264B29',
  hintGlow: '0 0 22px 4px #FFC93CB3',
} as const;

/** Each is a font's file name and its PostScript name. Android ignores them if `fontWeight` is set. */
export const fonts = {
  semiBold: 'Nunito-SemiBold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const fontSizes = {
  caption: 14,
  body: 17,
  subtitle: 21,
  title: 27,
  headline: 36,
  display: 50,
} as const;

export const LINE_HEIGHT_RATIO = 1.28;
export const MAX_FONT_SCALE = 1.3;

export const spacing = { tiny: 4, small: 8, medium: 12, screen: 16, large: 24, huge: 32 } as const;

export const radii = { control: 14, panel: 20, tile: 26, card: 32, pill: 999 } as const;

/** Minimum side lengths of touch targets. */
export const targetSizes = { numeral: 88, child: 64, parent: 44 } as const;

export const EDGE_HEIGHT = 6;
export const PARENT_COLUMN_WIDTH = 560;
