import { bilingual } from '../bilingual';

export const wordLists = bilingual({}, {});
