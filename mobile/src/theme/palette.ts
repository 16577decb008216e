const shared = {
  emerald: '#3ecf8e',
  onEmerald: '#0d1a14',
  hero: '#004838',
  heroPanel: '#0a5c48',
  onHero: '#ffffff',
  onHeroSoft: 'rgba(255, 255, 255, 0.76)',
  lime: '#c5e966',
  onLime: '#0a2e24',
  scrim: 'rgba(0, 0, 0, 0.4)',
  overPhoto: 'rgba(11, 11, 14, 0.66)',
  night: '#000000',
}

export const lightPalette = {
  ...shared,
  page: '#f6f6f8',
  card: '#ffffff',
  inset: '#f3f3f6',
  outline: '#e7e7ec',
  skeleton: '#e8e8ee',
  control: '#85858f',
  text: '#16161a',
  second: '#5c5c68',
  faint: '#6c6c78',
  main: '#004838',
  onMain: '#ffffff',
  danger: '#b3271d',
  onDanger: '#ffffff',
  green: '#0d7a52',
  greenTint: '#e9faf2',
  red: '#b3271d',
  redTint: '#fdecea',
  amber: '#8a5d05',
  amberTint: '#fdf3dc',
  blue: '#1b5fc4',
  blueTint: '#e9f1ff',
  grey: '#5c5c68',
  greyTint: '#ededf1',
}

export type Palette = typeof lightPalette
export type ColorName = keyof Palette

/** A text colour that has a tint to stand on. */
export type Tone = 'green' | 'red' | 'amber' | 'blue' | 'grey'

export const darkPalette: Palette = {
  ...shared,
  page: '#0b0b0e',
  card: '#141418',
  inset: '#1c1c21',
  outline: 'rgba(255, 255, 255, 0.07)',
  skeleton: '#26262d',
  control: '#71717d',
  text: '#f3f3f5',
  second: '#a8a8b3',
  faint: '#9595a0',
  main: '#c5e966',
  onMain: '#0a2e24',
  danger: '#f87171',
  onDanger: '#0d1a14',
  green: '#5fdca6',
  greenTint: '#192c27',
  red: '#fca5a5',
  redTint: '#362225',
  amber: '#fbbf24',
  amberTint: '#342c16',
  blue: '#93c5fd',
  blueTint: '#1f2a3a',
  grey: '#a8a8b3',
  greyTint: '#26262d',
}
