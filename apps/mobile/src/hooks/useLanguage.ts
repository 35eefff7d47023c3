import { useTranslation } from 'react-i18next';
import type { Language } from '../i18n/i18n';

/** The interface's language, for content that comes in both. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'zh' ? 'zh' : 'en';
}
