import type { Subject } from '../subject';

export const podcasts: Subject = {};
