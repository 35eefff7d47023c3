import type { Subject } from '../subject';

export const speech: Subject = {};
