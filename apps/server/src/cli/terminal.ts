/** Titles and a platform's complaints come from strangers, so they must not carry codes to a terminal. */
export function withoutControlCodes(line: string): string {
  return line.replace(/\p{Cc}/gu, ' ');
}

export function print(line: string): void {
  console.log(withoutControlCodes(line));
}
