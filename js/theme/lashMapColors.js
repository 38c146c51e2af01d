/** The lash map is drawn on the light `mapBackground` in both themes, so these colors do not follow the theme. */
export const LASH_MAP_COLORS = {
  lash: '#241B19',
  unfilledLash: '#C9B2A5',
  lowerLid: '#C9B2A5',
  sclera: '#FFFFFF',
  iris: '#A9CBC7',
  irisOutline: '#6E9D98',
  oddZone: '#F6E9E1',
  evenZone: '#F1DFD4',
  selectedZone: '#8FDEDA',
  scopeZone: '#CDEDEA',
  zoneGap: '#FFFCF9',
  label: '#14201F',
  secondaryLabel: '#755545',
  selectedSecondaryLabel: '#064444',
};

export const STROKE_COLORS = {
  black: '#241B19',
  teal: '#0B8A8A',
  pink: '#C2338A',
  purple: '#6B46C9',
  orange: '#C96A12',
  blue: '#2563C9',
};
