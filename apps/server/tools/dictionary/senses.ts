import type { Sense } from '@english-podcast/core/wire/dictionary';

const POS_SPELLINGS: Record<string, string> = {
  a: 'adj',
  ad: 'adv',
  vt: 'v',
  vi: 'v',
  vbl: 'v',
  pl: 'n',
  interj: 'int',
  modal: 'aux',
  idiom: 'phr',
  na: '',
  un: 'n',
};
const MAX_TERMS = 4;
const MAX_SENSES = 4;
const FIELD_LABEL = /^\[[^\]]+\]\s*/;
const INFLECTION_NOTE = /的(过去式|过去分词|现在分词|复数|名词复数|第三人称|三单|比较级|最高级|ing形式|变形)/;
const HAN = /\p{Script=Han}/u;

export function splitPos(line: string): Sense {
  const [label = '', pos] = /^([a-z]+)\.(?:\s*[&/,]?\s*[a-z]+\.)*\s*/.exec(line) ?? [];
  const usual = pos && (POS_SPELLINGS[pos] ?? pos);
  return { pos: usual ? `${usual}.` : '', zh: line.slice(label.length).trim() };
}

function termsOf(zh: string): string[] {
  return zh
    .replace(/<<|>>|[(（][ -'*-~]+[)）]/g, '')
    .replace(/\.{3,}|…+/g, '…')
    .replace(
      /[(（][^()（）]*(的|复数|等于|=)[^()（）]*[a-z]{2}[^()（）]*[)）]|[(（]\s*[a-z][^()（）]*的[^()（）]*[)）]/gi,
      '',
    )
    .split(/[,;，；](?![^(（]*[)）])/)
    .map((term) => term.replace(/\[[^\]]*\]/g, '').trim())
    .filter((term) => HAN.test(term) && !INFLECTION_NOTE.test(term));
}

/** ECDICT's translation as one sense for each part of speech. Specialist lines serve only when there is no other. */
export function cleanSenses(translation: string): { senses: Sense[]; isSpecialist: boolean } {
  const lines = translation.split(/(?:\\r)?\\n/).map((line) => line.trim());
  const firstLabelled = lines.findIndex((line) => FIELD_LABEL.test(line));
  // A specialist note can run on over lines that carry no label.
  const general = lines.filter(
    (line, index) =>
      !FIELD_LABEL.test(line) && (firstLabelled < 0 || index < firstLabelled || splitPos(line).pos),
  );
  const isSpecialist = general.length === 0;

  const termsByPos = new Map<string, string[][]>();
  for (const line of isSpecialist ? lines.slice(0, 1) : general) {
    const { pos, zh } = splitPos(line.replace(FIELD_LABEL, ''));
    const terms = termsOf(zh);
    if (terms.length > 0) termsByPos.set(pos, [...(termsByPos.get(pos) ?? []), terms]);
  }
  const senses = [...termsByPos].slice(0, MAX_SENSES).map(([pos, groups]) => {
    const leading = groups.flatMap((terms) => terms.slice(0, groups.length > 1 ? MAX_TERMS - 1 : MAX_TERMS));
    return { pos, zh: [...new Set(leading)].slice(0, MAX_TERMS).join('；') };
  });
  return { senses, isSpecialist };
}
