import type { BadgeCode } from '@english-podcast/core/activity/badges';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

export function BadgesEarned({ badges }: { badges: BadgeCode[] }) {
  const { t } = useTranslation();
  return badges.map((code) => (
    <Banner
      key={code}
      tone="amber"
      icon="trophy"
      message={t('practice.badgeEarned', { badge: t(`common.badges.${code}`) })}
    />
  ));
}
