const RESTRICTED = /non[- ]?commercial|no[- ]?deriv|\bN[CD]\b|all rights reserved|\bnot\b/i;
const OPEN =
  /^(creative commons )?attribution|\bCC[- ]?(BY|0|zero)\b|public domain|creativecommons\.org\/(licenses\/by|publicdomain)/i;

/** CC BY, CC BY-SA, CC0 and the public domain. The app is sold and subtitles adapt a work, so NC and ND are out. */
export function isOpenLicence(licence: string | null | undefined): boolean {
  return licence != null && OPEN.test(licence) && !RESTRICTED.test(licence);
}
