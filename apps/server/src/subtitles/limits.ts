export const MAX_SUBTITLE_BYTES = 20 * 1024 * 1024;
export const MAX_CUES = 50_000;
export const MAX_CUE_CHARACTERS = 1000;
export const MAX_TRACK_WORDS = 200_000;
export const MAX_TRACK_HOURS = 12;
