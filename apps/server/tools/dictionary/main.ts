import { writeRecords } from '../../src/dictionary/store';
import { assignBands } from './bands';
import { attachClues } from './clues';
import { applyCuratedLayer } from './curated';
import { readDrafts } from './drafts';
import { linkInflections } from './inflections';
import { listPhrases } from './phrases';

const drafts = await readDrafts();
applyCuratedLayer(drafts);
attachClues(drafts);
listPhrases(drafts);
linkInflections(drafts);
assignBands(drafts);
writeRecords(drafts.values());

const entries = [...drafts.values()].filter(({ senses }) => senses.length > 0).length;
console.log(`Built the dictionary: ${entries} entries, ${drafts.size - entries} inflected forms.`);
