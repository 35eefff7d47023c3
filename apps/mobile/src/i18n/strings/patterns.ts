import { bilingual } from '../bilingual';

export const patterns = bilingual({}, {});
