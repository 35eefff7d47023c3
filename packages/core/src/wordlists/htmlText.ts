import { decodeHTML } from 'entities';

const LINE_BREAK = /<br\s*\/?>|<\/?(?:div|p|li|tr)\b[^<>]*>/gi;
const TAG = /<\/?[a-z][^<>]*>|\[sound:[^[\]]*\]/gi;

/** The text of a flashcard field, with its line breaks and without markup. */
export function textOfHtml(html: string): string {
  return decodeHTML(html.replace(LINE_BREAK, '\n').replace(TAG, ''))
    .split('\n')
    .map((line) => line.replaceAll('\u00a0', ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}
