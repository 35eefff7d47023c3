/** A fault in the file, worded in one line for the editor who supplied it. */
export class SubtitleError extends Error {}
