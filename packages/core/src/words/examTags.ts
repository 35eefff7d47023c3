/** The exams whose word lists the dictionary knows, easiest first. */
export const EXAM_TAGS = ['zk', 'gk', 'cet4', 'cet6', 'ky', 'ielts', 'toefl', 'gre'] as const;
