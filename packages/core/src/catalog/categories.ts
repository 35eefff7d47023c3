export const CATEGORY_IDS = ['entertainment', 'psychology', 'ideas', 'science', 'business', 'tech'] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

const NAMES: Record<CategoryId, { nameEn: string; nameZh: string }> = {
  entertainment: { nameEn: 'Entertainment & culture', nameZh: '娱乐文化' },
  psychology: { nameEn: 'Relationships & psychology', nameZh: '情感心理' },
  ideas: { nameEn: 'Ideas & interviews', nameZh: '思想访谈' },
  science: { nameEn: 'Popular science', nameZh: '科普知识' },
  business: { nameEn: 'Startups & business', nameZh: '创业商业' },
  tech: { nameEn: 'Tech & reviews', nameZh: '科技测评' },
};

export const CATEGORIES = CATEGORY_IDS.map((id, index) => ({ id, ...NAMES[id], order: index + 1 }));
