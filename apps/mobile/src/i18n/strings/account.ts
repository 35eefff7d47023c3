import { bilingual } from '../bilingual';

export const account = bilingual({}, {});
