import { bilingual } from '../bilingual';

export const games = bilingual({}, {});
