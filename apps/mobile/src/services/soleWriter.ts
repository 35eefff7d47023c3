/**
 * Takes the right to write some stored data, and calls `onLost` when another window takes it. A phone app
 * has one window, so only the web twin has work to do.
 */
export const becomeSoleWriter: (name: string, onLost: () => void) => void = () => undefined;
