export const colors = {
  page: '#0D0E16',
  well: '#08090F',
  sheet: '#161826',
  panel: '#1A1D2E',
  pressed: '#1E2336',
  hairline: '#232538',
  line: '#2E314A',
  fieldEdge: '#5F6598',
  scrim: '#08090FCC',
  white: '#FFFFFF',
  text: '#F0EDF5',
  supporting: '#A89FB5',
  caption: '#8E879B',
  violetFill: '#816E9D',
  violetPressed: '#6F6088',
  redFill: '#BD5751',
  redPressed: '#A54A45',
} as const;

const tone = (icon: string, text: string) => ({ icon, text, wash: `${icon}12`, outline: `${icon}4A` });

/** Violet can be touched, teal is a reading, green is well, amber wants a look, red is urgent. */
export const tones = {
  violet: tone('#8F7FA8', '#A89BC0'),
  teal: tone('#4FA89E', '#7CC5BA'),
  green: tone('#7FA886', '#9DC2A3'),
  amber: tone('#D4A574', '#E4C08F'),
  red: tone('#BD5751', '#D48680'),
  plain: tone(colors.caption, colors.supporting),
} as const;
export type Tone = keyof typeof tones;

export const figureColors = {
  coat: '#D9D3E3',
  farCoat: colors.caption,
  accent: tones.teal.icon,
  farAccent: '#35756E',
  unseen: '#55576F',
  farUnseen: '#3B3E56',
  nose: '#3A3542',
  eye: colors.sheet,
  white: colors.white,
  tongue: tones.red.text,
  toy: tones.amber.icon,
  shadow: colors.well,
} as const;

export const fonts = {
  display: 'PlayfairDisplay-Medium',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  mono: 'JetBrainsMono-Regular',
} as const;

/** `stack` is the gap between panels. */
export const space = { xs: 4, sm: 8, stack: 12, md: 16, gutter: 20, lg: 24, xl: 32, xxl: 40 } as const;
export const radii = { iconButton: 12, control: 14, panel: 22, sheet: 26, round: 999 } as const;
export const sizes = { touch: 44, control: 52, column: 560, iconStroke: 1.8 } as const;
