/** How many words one `POST /dictionary/lookup` takes. */
export const MAX_LOOK_UP_WORDS = 1000;
