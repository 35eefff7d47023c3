import type { Subject } from '../subject';

export const dictionary: Subject = {};
