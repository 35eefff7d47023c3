import type { Subject } from '../subject';

export const lessons: Subject = {};
