import { createRequire } from 'node:module';

const lexicon = createRequire(import.meta.url)('wink-lexicon/src/lexicon.js') as Record<string, string[]>;

/** The Penn Treebank tags that a spelling takes, the commonest first. */
export function pennTagsOf(key: string): string[] {
  return (Object.hasOwn(lexicon, key) && lexicon[key]) || [];
}
