import { bilingual } from '../bilingual';

export const discover = bilingual({}, {});
