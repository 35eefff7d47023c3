import type { CategoryId } from '@english-podcast/core/catalog/categories';

/** YouTube ids from public lists. None was checked live, so a scan compares each channel's name first. */
const CHANNELS: Record<CategoryId, Record<string, string>> = {
  entertainment: {
    'First We Feast': 'UCPD_bxCRGpmmeQcbe2kpPaA',
    'Vanity Fair': 'UCIsbLox_y9dCIMLd8tdC6qg',
    WIRED: 'UCftwRNsjfRo08xYE31tkiyw',
    'The Tonight Show': 'UC8-Th83bH_thdKZDJCrn88g',
  },
  psychology: {
    'The School of Life': 'UC7IcJI8PUf5Z3zKxnZvTBog',
    HealthyGamerGG: 'UClHVl2N3jPEbkNJVx-ItQIQ',
    'Therapy in a Nutshell': 'UCpuqYFKLkcEryEieomiAv3Q',
    'The Diary Of A CEO': '@TheDiaryOfACEO',
  },
  ideas: {
    TED: 'UCAuUUnT6oDeKwE6v1NGQxug',
    'Big Think': 'UCvQECJukTDE2i6aCoMnS-Vg',
    'Lex Fridman': 'UCSHZKyawb77ixDdsGog4iWA',
    'Dwarkesh Patel': 'UCXl4i9dYBrFOabk0xGmbkRA',
  },
  science: {
    Veritasium: 'UCHnyfMqiRRG1u-2MsSQLbXA',
    Kurzgesagt: 'UCsXVk37bltHxD1rDPwtNM8Q',
    SciShow: 'UCZYTClx2T1of7BRZ86-8fow',
    'TED-Ed': 'UCsooa4yRKGN_zEE8iknghZA',
  },
  business: {
    'Y Combinator': 'UCcefcZRL2oaA_uBNeo5UOWg',
    "Lenny's Podcast": 'UC6t1O76G0jYXOAoYCm153dA',
    a16z: 'UC9cn0TuPq4dnbTY-CBsm8XA',
    '20VC': 'UCf0PBRjhf0rF8fWBIxTuoWA',
  },
  tech: {
    'Marques Brownlee': 'UCBJycsmduvYEL83R_U4JriQ',
    'The Verge': 'UCddiUEpeqJcYeBxX1IVBKvQ',
    'Linus Tech Tips': 'UCXuqSBlHAE6Xw-yeJA0Tunw',
    'Technology Connections': 'UCy0tKL1T7wFoYcxCe0xjN6Q',
  },
};

export function sourceId(name: string): string {
  return (
    name
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{N}]+/gu)
      ?.join('-') ?? 'source'
  );
}

export const STARTER_SOURCES = Object.entries(CHANNELS).flatMap(([categoryId, channels]) =>
  Object.entries(channels).map(([name, id]) => ({
    id: sourceId(name),
    name,
    categoryId: categoryId as CategoryId,
    url: `https://www.youtube.com/${id.startsWith('@') ? id : `channel/${id}`}/videos`,
  })),
);
