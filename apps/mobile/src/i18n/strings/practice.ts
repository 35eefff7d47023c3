import { bilingual } from '../bilingual';

export const practice = bilingual({}, {});
