import { bilingual } from '../bilingual';

export const paywall = bilingual({}, {});
