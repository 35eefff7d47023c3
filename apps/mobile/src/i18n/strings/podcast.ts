import { bilingual } from '../bilingual';

export const podcast = bilingual({}, {});
