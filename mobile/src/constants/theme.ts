import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native'

/** An ink and the tint that it is drawn on. */
interface Tone {
  ink: string
  tint: string
}

const light = {
  primary: '#14695F',
  onPrimary: '#FFFFFF',
  ground: '#EFF6F4',
  surface: '#FFFFFF',
  border: '#DAE5E2',
  /** The outline of a control, which needs more contrast than a divider. */
  outline: '#7C9491',
  title: '#10221F',
  body: '#243331',
  muted: '#4F6865',
  attention: '#7A4E08',
  danger: '#B3372C',
  thumb: '#FFFFFF',
  scrim: 'rgba(16, 34, 31, 0.5)',
  shadow: '0 1px 3px rgba(16, 34, 31, 0.1)',
  raisedShadow: '0 4px 14px rgba(16, 34, 31, 0.25)',
  tones: {
    primary: { ink: '#14695F', tint: '#DAF1EC' },
    neutral: { ink: '#465E5B', tint: '#E4EDEB' },
    attention: { ink: '#7A4E08', tint: '#FDF0D5' },
    danger: { ink: '#B3372C', tint: '#FDE8E4' },
    directory: { ink: '#1F5F94', tint: '#E0EEFA' },
    medical: { ink: '#93395F', tint: '#FAE6EE' },
    financial: { ink: '#4A6B1C', tint: '#E9F3D9' },
    calendar: { ink: '#14695F', tint: '#DAF1EC' },
    tasks: { ink: '#9A4A1E', tint: '#FCEADF' },
    documents: { ink: '#5F4BA0', tint: '#ECE8F9' },
  } satisfies Record<string, Tone>,
}

export type Colors = typeof light
export type ToneName = keyof Colors['tones']
export type InkName = 'title' | 'body' | 'muted' | 'primary' | 'onPrimary' | 'attention' | 'danger'

const dark: Colors = {
  primary: '#6FD0C0',
  onPrimary: '#08211D',
  ground: '#0D1716',
  surface: '#182624',
  border: '#2B3D3A',
  outline: '#68827E',
  title: '#F0F7F5',
  body: '#D9E6E3',
  muted: '#9FB6B2',
  attention: '#F2C879',
  danger: '#FFA497',
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  raisedShadow: '0 4px 14px rgba(0, 0, 0, 0.6)',
  tones: {
    primary: { ink: '#6FD0C0', tint: '#173C37' },
    neutral: { ink: '#B5C8C4', tint: '#263735' },
    attention: { ink: '#F2C879', tint: '#3D2F12' },
    danger: { ink: '#FFA497', tint: '#45211C' },
    directory: { ink: '#93C5F0', tint: '#17324A' },
    medical: { ink: '#F0A6C4', tint: '#44202F' },
    financial: { ink: '#B8D988', tint: '#293815' },
    calendar: { ink: '#6FD0C0', tint: '#173C37' },
    tasks: { ink: '#F5B48E', tint: '#452816' },
    documents: { ink: '#C2B4F5', tint: '#2F2850' },
  },
}

/** Photos are shown on black in both schemes. */
export const viewerColors = { ground: '#000000', ink: '#FFFFFF', control: 'rgba(40, 40, 40, 0.85)' }

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const radius = { sm: 10, md: 14, lg: 18, control: 24, pill: 999 }
export const size = {
  disc: 40,
  target: 44,
  input: 52,
  addButton: 56,
  header: 56,
  sideBar: 232,
  readingWidth: 720,
  pageWidth: 1120,
  wideFrom: 720,
}

/** Each weight is a family of its own, since Android does not pick weights within a loaded font. */
export const fonts = {
  regular: 'Nunito_400Regular',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  black: 'Nunito_900Black',
  /** For what is copied character by character. */
  code: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
}

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fonts.black, fontSize: 23, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light
}

/** A style sheet for each color scheme, behind a hook that gives the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) }
  return function useStyles() {
    return useColors() === dark ? sheets.dark : sheets.light
  }
}
