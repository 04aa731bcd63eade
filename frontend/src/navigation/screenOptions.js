/** Forms slide up as ordinary screens: a native modal would be drawn above the lock screen. */
export const FORM_SCREEN_OPTIONS = {
    animation: "slide_from_bottom",
    // From iOS 26, a swipe anywhere goes back by default. A form closes from the edge only.
    fullScreenGestureEnabled: false,
};
