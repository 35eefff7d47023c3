import type { Sense } from '@english-podcast/core/wire/dictionary';

const POS_FITS = 2;
/** A whole Chinese word in the translation outweighs the tagger; one character only breaks a tie. */
const WORD_TRANSLATED = 2.5;
const CHARACTER_TRANSLATED = 0.5;

function translationEvidence({ zh }: Sense, textZh: string): number {
  const terms = zh.replace(/（[^）]*）|\([^)]*\)/g, '').split(/[^\p{Script=Han}]+/u);
  let evidence = 0;
  for (const term of terms) {
    const stem = term.replace(/^使(?=.)|(?<=.)[的地]$/g, '');
    if (!stem || !textZh.includes(stem)) continue;
    evidence = Math.max(evidence, stem.length > 1 ? WORD_TRANSLATED : CHARACTER_TRANSLATED);
  }
  return evidence;
}

/** The index of the sense that a line uses, from the word's part of speech and the line's Chinese. */
export function chooseSense(senses: Sense[], pos: string | undefined, textZh: string | undefined): number {
  if (senses.length < 2) return 0;
  const scores = senses.map(
    (sense) => (sense.pos === pos ? POS_FITS : 0) + (textZh ? translationEvidence(sense, textZh) : 0),
  );
  return scores.indexOf(Math.max(...scores));
}
