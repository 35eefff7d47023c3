import type { VideoItem } from '@english-podcast/core/wire/catalog';
import type { TFunction } from 'i18next';
import type { Language } from '../../i18n/i18n';

export function reasonOf({ reason, reasonZh }: VideoItem, language: Language): string {
  return language === 'zh' ? reasonZh || reason : reason || reasonZh;
}

/** The label comes first, because a long title is cut at its end. */
export function chineseTitleOf({ titleZh, titleZhByMachine }: VideoItem, t: TFunction): string {
  return titleZhByMachine ? t('discover.video.machineTitle', { title: titleZh }) : titleZh;
}

export function channelOf(video: VideoItem, t: TFunction): string {
  return video.isStarter ? t('discover.video.starter') : video.channel;
}

export function bylineOf(video: VideoItem, t: TFunction): string {
  const speed = video.wordsPerMinute && t('discover.video.speed', { count: video.wordsPerMinute });
  return [speed, channelOf(video, t)].filter(Boolean).join(' · ');
}
