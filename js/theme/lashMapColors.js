/** The values that a stroke stores. */
export const STROKE_COLORS = {
  black: '#241B19',
  teal: '#0B8A8A',
  pink: '#C2338A',
  purple: '#6B46C9',
  orange: '#C96A12',
  blue: '#2563C9',
};

/** @typedef {typeof LIGHT_MAP_COLORS} MapColors */

/** Shared images and the PDF use these in both themes. */
export const LIGHT_MAP_COLORS = {
  background: '#FFFCF9',
  oddWedge: '#F8EEE7',
  evenWedge: '#F2E3D9',
  selectedWedge: '#A8E3DF',
  lash: '#241B19',
  unfilledLash: '#BFA392',
  sclera: '#FFFFFF',
  lid: '#E9CFC0',
  iris: '#DCC6B8',
  outline: '#BFA392',
  label: '#14201F',
  secondaryLabel: '#76594B',
  selectedSecondaryLabel: '#064444',
  accents: {
    brown: '#874C26',
    purple: '#8040CF',
    blue: '#1F66D6',
    green: '#15874F',
    pink: '#DE3F94',
    red: '#C9372C',
    // White would be invisible on the wedges, so it is drawn as silver.
    white: '#8A919E',
  },
  /** Replacements for stored stroke colors. */
  strokes: {},
};

/** @type {MapColors} */
export const DARK_MAP_COLORS = {
  background: '#182221',
  oddWedge: '#222E2C',
  evenWedge: '#2A3735',
  selectedWedge: '#1C5A58',
  lash: '#F3E7DF',
  unfilledLash: '#6B7C79',
  sclera: '#1E2928',
  lid: '#3C4A47',
  iris: '#3C4A47',
  outline: '#566663',
  label: '#EDF2F1',
  secondaryLabel: '#B9C7C4',
  selectedSecondaryLabel: '#BFF0ED',
  accents: {
    brown: '#C98A57',
    purple: '#B488F5',
    blue: '#6AA8FF',
    green: '#52CC8E',
    pink: '#FF85C2',
    red: '#FF7466',
    // The other lashes are already near white.
    white: '#B4BDCC',
  },
  strokes: {
    [STROKE_COLORS.black]: '#F3E7DF',
    [STROKE_COLORS.teal]: '#45CFCF',
    [STROKE_COLORS.pink]: '#F57CBF',
    [STROKE_COLORS.purple]: '#AE93F7',
    [STROKE_COLORS.orange]: '#F2A04F',
    [STROKE_COLORS.blue]: '#74A7F7',
  },
};
