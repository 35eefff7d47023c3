import type { Subject } from '../subject';

export const translation: Subject = {};
