import { bilingual } from '../bilingual';

export const word = bilingual({}, {});
