export const FADE_DURATION_MS = 200;
export const FILL_DURATION_MS = 800;
