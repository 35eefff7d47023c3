import { bilingual } from '../bilingual';

export const memory = bilingual({}, {});
