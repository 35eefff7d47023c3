import { bilingual } from '../bilingual';

export const player = bilingual({}, {});
