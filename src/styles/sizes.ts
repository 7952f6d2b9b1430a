// Sizes, in points, that are needed as numbers and not as classes.

export const TOUCH_TARGET = 44;

/** Above the home bar. Taller than the navigator's own, for Kannada labels. */
export const TAB_STRIP_HEIGHT = 60;
