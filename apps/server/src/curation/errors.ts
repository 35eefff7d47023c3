/** A failure of the supply of videos, worded in one line for the editor. */
export class SupplyError extends Error {}
