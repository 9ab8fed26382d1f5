// Every colour, size and type style of the app.
import { Platform } from 'react-native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';

export const colors = {
  primary: '#006657',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#D3E6E2',
  selected: '#E8F0EE',
  danger: '#9F2241',
  dangerWash: '#F9E9ED',
  caution: '#6B4A12',
  cautionWash: '#F8EED8',
  accent: '#BC955C',
  sand: '#DDC9A3',
  page: '#F5F2ED',
  card: '#FFFFFF',
  divider: '#E9E2D5',
  outline: '#8A7F6D',
  text: '#212121',
  muted: '#5C5346',
  backdrop: 'rgba(33, 33, 33, 0.5)',
  viewer: '#111111',
  transparent: 'transparent',
};

/** Text and background pairs, each with a contrast of at least 4.5:1. */
export const tones = {
  primary: { color: colors.primary, backgroundColor: colors.selected },
  danger: { color: colors.danger, backgroundColor: colors.dangerWash },
  urgent: { color: colors.onPrimary, backgroundColor: colors.danger },
  caution: { color: colors.caution, backgroundColor: colors.cautionWash },
  muted: { color: colors.muted, backgroundColor: colors.divider },
};

export const space = { xxs: 2, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32 };

export const radius = { field: 8, card: 12, bubble: 16, sheet: 20, round: 999 };

export const sizes = {
  line: 1,
  stripe: 4,
  iconSmall: 16,
  badge: 22,
  icon: 24,
  chip: 36,
  touch: 48,
  avatar: 48,
  avatarLarge: 60,
  iconHero: 64,
  tabBar: 62,
  button: 80,
  tabMin: 108,
  textArea: 112,
  thumbnail: 160,
  dialog: 420,
  column: 680,
};

/** How far the phone's text size setting enlarges words that have no room to wrap. */
export const maxScales = { header: 1.15, tab: 1.3 };

export const opacity = { disabled: 0.45 };

export const shadow = { boxShadow: '0 2px 4px rgba(33, 33, 33, 0.1)' };

// Phones bring their own Chinese font; a browser has to be told where to look next.
const fontFamily = Platform.select({ web: 'Inter, system-ui, sans-serif', default: 'Inter' });
const font = (fontSize, lineHeight, fontWeight = '400') => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
});

export const type = {
  title: font(24, 32, '700'),
  heading: font(18, 24, '700'),
  strong: font(16, 22, '700'),
  body: font(16, 22),
  label: font(14, 20, '700'),
  detail: font(14, 20),
  tag: font(12, 16, '700'),
  caption: font(12, 16),
  tab: font(11, 16, '700'),
};

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.selected,
    secondaryContainer: colors.selected,
    error: colors.danger,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.divider,
    backdrop: colors.backdrop,
  },
};
