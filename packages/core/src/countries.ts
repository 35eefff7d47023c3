export const COUNTRIES = ['US', 'UK', 'AU', 'CA', 'NZ', 'IE'] as const;
export type Country = (typeof COUNTRIES)[number];
