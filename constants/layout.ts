export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const GUTTER = 20;
export const RADIUS = { control: 12, card: 16, sheet: 24, full: 999 } as const;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const ICON_SIZE = { sm: 16, md: 20, lg: 24 } as const;
