import type { Subject } from '../subject';

export const curation: Subject = {};
