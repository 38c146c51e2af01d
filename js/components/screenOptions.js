/** Stack options of a screen that slides up and has a Close button. */
export const MODAL_SCREEN_OPTIONS = {animation: 'slide_from_bottom', gestureEnabled: false};
