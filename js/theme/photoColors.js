import {DARK_THEME} from './themes';

/** The camera and the viewers are black in both system themes, so that nothing tints a photo. */
export const PHOTO_THEME = {...DARK_THEME, colors: {...DARK_THEME.colors, background: '#000000'}};

/** Colors of the controls that are drawn over a photo. */
export const PHOTO_COLORS = {
  scrim: 'rgba(14, 21, 20, 0.76)',
  gridLine: 'rgba(255, 255, 255, 0.35)',
};
