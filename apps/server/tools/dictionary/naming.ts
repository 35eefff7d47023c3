import type { Sense } from '@english-podcast/core/wire/dictionary';
import type { Naming } from '../../src/dictionary/record';
import type { EcdictRow } from './ecdict';
import { SPOKEN } from './spoken';

const NAME_NOTE = /人名|[男女]子?名|姓氏|地名|[(（]姓|圣经/;
const CALENDAR_OR_PEOPLE = /星期|[语人节教月的]($|；)/;
const PLACE_OR_TRANSLITERATION = /首都|[州市郡]|[斯特尔克德拉利里尼亚维罗莫丽莉娜伊兰纳]{2}/;
const COMMON_WORD_RANK = 2500;

function isAlwaysName(row: EcdictRow, key: string, senses: Sense[]): boolean {
  const spoken = SPOKEN.get(key);
  if (spoken && !spoken.isUsuallyCapitalised) return false;
  if (row.word === key && (row.isCommon || row.tags.length > 0)) return false;

  const isStudied = row.americanRank > 0 || row.tags.length > 0;
  const isCalendarOrPeople =
    !NAME_NOTE.test(senses[0]?.zh ?? '') && senses.some(({ zh }) => CALENDAR_OR_PEOPLE.test(zh));
  if (row.word !== key && isStudied && isCalendarOrPeople) return false;

  // The American list has no names, so a word that it ranks far below the British list is mostly a name.
  if (row.americanRank > 0)
    return spoken !== undefined && row.britishRank > 0 && row.americanRank > row.britishRank * 4;
  return (
    NAME_NOTE.test(row.translation.slice(0, 40)) ||
    (spoken !== undefined && (row.word !== key || row.britishRank > 0))
  );
}

export function namingOf(row: EcdictRow, key: string, senses: Sense[]): Naming {
  const isInitials = row.word === row.word.toUpperCase();
  const pos = senses[0]?.pos;
  if (key.length < 3 || key.includes(' ') || isInitials || pos === 'int.' || pos === 'adv.' || pos === 'num.')
    return 'rarely';
  if (isAlwaysName(row, key, senses)) return 'always';
  const isCommonWord = row.americanRank > 0 && row.americanRank < COMMON_WORD_RANK;
  return row.word === key && !isCommonWord && SPOKEN.get(key)?.isUsuallyCapitalised ? 'capital' : 'rarely';
}

/** ECDICT glosses many names by a forgotten common noun: "john" is a lavatory there. */
export function asName(word: string, senses: Sense[]): { headword: string; senses: Sense[] } {
  const headword = word.charAt(0).toUpperCase() + word.slice(1);
  const first = senses[0]?.zh ?? '';
  const isGlossedAsName = headword === word || NAME_NOTE.test(first) || PLACE_OR_TRANSLITERATION.test(first);
  return { headword, senses: isGlossedAsName ? senses.slice(0, 1) : [{ pos: 'n.', zh: '（人名或地名）' }] };
}
