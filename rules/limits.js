export const JSON_BODY_BYTES = 64 * 1024;
export const FRAME_BYTES = 16 * 1024;
export const PHOTO_BYTES = 5 * 1024 * 1024;
export const PHOTO_PIXELS = 50_000_000;
export const PAGE_ROWS = 100;

export const UPLOADS_A_DAY = 200;
export const WRONG_SECRETS_IN_15_MINUTES = 10;
export const SIGN_UPS_AN_HOUR = 100;
export const REQUESTS_A_MINUTE = 600;
export const FRAMES_IN_10_SECONDS = 200;
