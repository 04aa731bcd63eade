/** Forms slide up as ordinary screens: a native modal would be drawn above the lock screen. */
export const FORM_SCREEN_OPTIONS = { animation: "slide_from_bottom" };
