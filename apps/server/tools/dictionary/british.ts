/** How Britain would spell an American word, if it is of a kind that differs. The result may be no word. */
export function britishSpelling(key: string): string {
  return key
    .replace(/(?<=...)([iy])z(e|ation)$/, '$1s$2')
    .replace(/(?<=...)or(ite|able|hood|ful)?$/, 'our$1')
    .replace(/(?<=..)([tb])er$/, '$1re')
    .replace(/ense$/, 'ence');
}
