const NEEDS_GUARD = /^'*\s*[=+\-@＝＋－＠]|^'*[\t\r]/;

/** A spreadsheet runs a cell that starts like a formula; an apostrophe in front makes it text. */
export function guardCell(text: string): string {
  return NEEDS_GUARD.test(text) ? `'${text}` : text;
}

export function unguardCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
