const LIGHT_COLORS = {
  background: '#FFFFFF',
  /** Cards, strips and fields. */
  surface: '#F4F7F6',
  surfacePressed: '#E8EDEB',
  /** Sheets, dialogs and the selected segment. */
  elevated: '#FFFFFF',
  border: '#DDE4E1',
  controlBorder: '#7F8D88',
  text: '#14201C',
  textMuted: '#52615C',
  primary: '#0B6B57',
  primaryPressed: '#085242',
  onPrimary: '#FFFFFF',
  primaryTint: '#DFF1EB',
  primaryTintPressed: '#C9E6DC',
  danger: '#B81E2B',
  dangerPressed: '#921722',
  onDanger: '#FFFFFF',
  dangerTint: '#FDE5E3',
  dangerTintPressed: '#FAD2CF',
  warning: '#874A00',
  warningTint: '#FFF1DC',
  inverse: '#1D2B26',
  onInverse: '#FFFFFF',
  inverseAccent: '#86DFC5',
  backdrop: 'rgba(10, 22, 18, 0.45)',
}

export type ColorRole = keyof typeof LIGHT_COLORS
export type Colors = Record<ColorRole, string>

const DARK_COLORS: Colors = {
  background: '#0F1513',
  surface: '#19211E',
  surfacePressed: '#2A3531',
  elevated: '#222C28',
  border: '#313D38',
  controlBorder: '#75857F',
  text: '#ECF2EF',
  textMuted: '#A6B5AF',
  primary: '#5FCFB0',
  primaryPressed: '#86DFC5',
  onPrimary: '#04251D',
  primaryTint: '#16382F',
  primaryTintPressed: '#1D483C',
  danger: '#FF7F78',
  dangerPressed: '#FF9F99',
  onDanger: '#2E0407',
  dangerTint: '#421B1C',
  dangerTintPressed: '#552324',
  warning: '#F4BE6E',
  warningTint: '#382A12',
  inverse: '#E3ECE8',
  onInverse: '#14201C',
  inverseAccent: '#0B6B57',
  backdrop: 'rgba(0, 0, 0, 0.62)',
}

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS }
export type ColorScheme = keyof typeof PALETTES

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const RADII = { sm: 6, md: 10, lg: 14, xl: 20, full: 999 } as const
export const MIN_TARGET_SIZE = 44
export const MAX_CONTENT_WIDTH = 720
export const DISABLED_OPACITY = 0.5

export const FONTS = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semiBold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
  icons: 'Lucide',
} as const

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.semiBold, fontSize: 52, lineHeight: 72 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 38 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 28 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 19 },
} as const

export type TextVariant = keyof typeof TYPOGRAPHY

/** Foreground and background roles of chips and banners. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfacePressed' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>

export type Tone = keyof typeof TONES
