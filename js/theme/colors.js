export const LIGHT_COLORS = {
  background: '#F7F5F2',
  surface: '#FFFFFF',
  surfaceVariant: '#EEEBE6',
  surfaceSelected: '#FFFFFF',
  onSurface: '#14201F',
  onSurfaceVariant: '#566462',
  outline: '#88938F',
  outlineVariant: '#E2DED8',
  primary: '#0B6B6B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCF1EF',
  onPrimaryContainer: '#064444',
  allergy: '#C1222B',
  onAllergy: '#FFFFFF',
  error: '#C1222B',
  errorContainer: '#FCE9E9',
  warning: '#7A4E00',
  warningContainer: '#FBEFD5',
  backdrop: 'rgba(14, 21, 20, 0.6)',
};

export const DARK_COLORS = {
  background: '#0E1514',
  surface: '#182221',
  surfaceVariant: '#202C2B',
  surfaceSelected: '#384846',
  onSurface: '#EDF2F1',
  onSurfaceVariant: '#9FB1AE',
  outline: '#6B7C79',
  outlineVariant: '#2A3736',
  primary: '#5ED4D4',
  onPrimary: '#00302F',
  primaryContainer: '#143D3C',
  onPrimaryContainer: '#BFF0ED',
  allergy: '#C1222B',
  onAllergy: '#FFFFFF',
  error: '#FF9C9C',
  errorContainer: '#47191C',
  warning: '#F2C879',
  warningContainer: '#3A2D10',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** Tokens that are the same in both themes. */
export const FIXED_COLORS = {
  brand: '#0A5555',
  onBrand: '#FFFFFF',
  onBrandVariant: '#CFE8E5',
  logo: '#F6E9E1',
  onAvatar: '#241B19',
  switchThumb: '#FFFFFF',
};

export const AVATAR_COLORS = ['#F1DFD4', '#CFE8E5', '#E6E0F0', '#F3E7C6', '#DCE7D3', '#D9E4F0'];

export const GOOGLE_COLORS = {blue: '#4285F4', green: '#34A853', yellow: '#FBBC05', red: '#EA4335'};

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  low: '0 1px 3px rgba(14, 21, 20, 0.16)',
  high: '0 6px 20px rgba(14, 21, 20, 0.24)',
};
