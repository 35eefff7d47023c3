/** Applies a line's `say`, such as `{read: red}`, which corrects the voice and leaves the written text alone. */
export function respelled(text: string, say: Record<string, string> = {}): string {
  return Object.entries(say).reduce((line, [written, spoken]) => line.split(written).join(spoken), text);
}
