import { bilingual } from '../bilingual';

export const lessons = bilingual({}, {});
