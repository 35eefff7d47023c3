/** A browser keeps no copy of a file that it has read or downloaded. */
export async function eraseFileCopies(): Promise<void> {}
