import { barePhonetic } from './columns';
import { checkRowCount, type WordList, type WordRow } from './wordList';

const LIST_MARK = /^(?:\d{1,6}(?:[.、)）]\s*|\s+)|[-*•·]\s+)/;
const PART_OF_SPEECH = String.raw`\s(?:n|v|vt|vi|a|ad|adj|adv|prep|conj|pron|num|int|phr)\.`;
const MEANING_START = new RegExp(String.raw`\t|\s[/[]|\s[-–—=]\s|:|[\u3000-\u9fff（：，]|${PART_OF_SPEECH}`);
const LEADING_PHONETIC = /^[/[][^/[\]\u3400-\u9fff]+[/\]]/;
const SEPARATORS = ' \t\u3000,;:|=-–—，：';
const LONGEST_LINE = 10_000;
const LONE_HEADING = /^(words?|单词|生词)$/i;

function trimSeparators(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && SEPARATORS.includes(text.charAt(start))) start += 1;
  while (end > start && SEPARATORS.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

function readLine(text: string, line: number): WordRow {
  const entry = text.replace(/^"(.*)"$/, '$1');
  const split = entry.search(MEANING_START);
  const [word, rest] = split > 0 ? [entry.slice(0, split), trimSeparators(entry.slice(split))] : [entry, ''];
  const phonetic = LEADING_PHONETIC.exec(rest)?.[0] ?? '';
  return {
    line,
    draft: {
      word: trimSeparators(word),
      gloss: trimSeparators(rest.slice(phonetic.length)),
      phonetic: barePhonetic(phonetic),
      source: 'import',
    },
  };
}

/** One word or phrase a line, perhaps numbered, perhaps followed by its phonetic and meaning. */
export function readLines(text: string): WordList {
  const rows: WordRow[] = [];
  text.split('\n').forEach((content, index) => {
    const entry = trimSeparators(content.slice(0, LONGEST_LINE).trim().replace(LIST_MARK, ''));
    if (entry === '' || entry.startsWith('#') || (index === 0 && LONE_HEADING.test(entry))) return;
    rows.push(readLine(entry, index + 1));
    checkRowCount(rows.length);
  });
  return { format: 'list', rows };
}
