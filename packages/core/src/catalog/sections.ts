import { localDate } from '../calendar';

interface Picked {
  curatedAt: string;
}

export interface Sections<Video> {
  /** The first few videos of the newest day. */
  featured: Video[];
  isFeaturedToday: boolean;
  moreToday: Video[];
  earlier: Video[];
}

/** Cuts a list, newest pick first, into sections. Read in turn, they keep its order. */
export function sectionsOf<Video extends Picked>(
  videos: Video[],
  today: string,
  mostFeatured: number,
): Sections<Video> {
  const dayOf = (video: Video) => localDate(Date.parse(video.curatedAt));
  const newestDay = videos[0] ? dayOf(videos[0]) : today;
  const countFrom = (day: string) => {
    const firstOlder = videos.findIndex((video) => dayOf(video) < day);
    return firstOlder < 0 ? videos.length : firstOlder;
  };
  const featuredCount = Math.min(mostFeatured, countFrom(newestDay));
  const todayCount = Math.max(featuredCount, countFrom(today));
  return {
    featured: videos.slice(0, featuredCount),
    isFeaturedToday: newestDay >= today,
    moreToday: videos.slice(featuredCount, todayCount),
    earlier: videos.slice(todayCount),
  };
}
