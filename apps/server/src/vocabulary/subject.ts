import type { Subject } from '../subject';

export const vocabulary: Subject = {};
