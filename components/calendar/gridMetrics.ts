export const HOUR_HEIGHT = 60;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** Includes the margin to the edge of the screen. */
export const LABEL_COLUMN_WIDTH = 48;
/** Text in a cell or block of fixed size cannot grow further. */
export const MAX_GRID_FONT_SCALE = 1.3;
