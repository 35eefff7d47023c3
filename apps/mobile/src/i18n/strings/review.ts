import { bilingual } from '../bilingual';

export const review = bilingual({}, {});
