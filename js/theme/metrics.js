export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADII = {input: 12, photo: 12, button: 16, card: 18, sheet: 24, pill: 999};

export const MIN_TOUCH_SIZE = 44;

/** The `maxFontSizeMultiplier` of text in a bar or a key, which can neither wrap nor scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The `maxFontSizeMultiplier` of a warning that stays on screen, and must leave room for the content. */
export const MAX_PINNED_WARNING_FONT_SCALE = 1.5;

export const MAX_CONTENT_WIDTH = 640;

export const ANIMATION_DURATION_MS = 220;

/** Style of a centered column with the screen margin, at most `MAX_CONTENT_WIDTH` wide. */
export const CONTENT_COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: SPACING.lg,
};
