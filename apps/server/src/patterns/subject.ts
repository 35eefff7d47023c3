import type { Subject } from '../subject';

export const patterns: Subject = {};
