import { bookRow } from './book';
import { media } from './player';
import type { Guide } from './tourGuide';
import { DUE_WORDS } from './usedAccount';

const TALK = /The Animal That Thinks/;

async function openTalk({ page, openTab }: Guide) {
  await openTab('Discover');
  await page.getByRole('checkbox', { name: /科普|科学|Popular science/ }).click();
  await page.getByRole('button', { name: TALK }).first().click();
  await media(page).expectPlaying();
}

async function playToEnd({ page }: Guide) {
  await media(page).seek(
    await page
      .locator('video')
      .last()
      .evaluate((video: HTMLVideoElement) => video.duration - 0.3),
  );
}

async function tourOffline({ page, press, stop, shown, field, openTab, back }: Guide) {
  await page.context().setOffline(true);
  await openTab('Discover');
  await stop('offline list', shown('discover.savedList.offline'));
  await page.getByTestId('video-row').getByRole('button').filter({ visible: true }).first().click();
  await stop('offline player', shown('player.needsNetwork'));
  await back();
  await press('discover.search.title');
  await field('discover.search.field').fill('habit');
  await stop('offline search', shown('common.offline.title'));
}

/** From the first slide through sign-in, then the empty states and the locks of a free account. */
export async function tourAsNewcomer(guide: Guide, readCode: () => Promise<string>, email: string) {
  const { page, press, stop, shown, field, button, openTab, back } = guide;
  for (const slide of ['watch', 'keep', 'daily']) {
    await stop(`slide ${slide}`, shown(`account.slides.${slide}.title`));
    await press('common.continue');
  }
  await page.getByRole('radio').first().click();
  await stop('level');
  await press('common.continue');
  await press('account.sendCode');
  await stop('sign-in', shown('account.errors.badEmail'));
  await field('account.email').fill(email);
  await press('account.sendCode');
  await stop('code', field('account.code'));
  await field('account.code').fill(await readCode());
  await press('account.signIn');
  await stop('new home', page.getByTestId('word-count').filter({ hasText: '0' }));
  await page.getByTestId('word-count').click();
  await stop('empty book', shown('book.empty.title'));
  await press('book.openMemory');
  await stop('empty memory', shown('memory.title'));
  await back();
  await back();
  await page.getByTestId('due-count').click();
  await stop('nothing to review', shown('book.empty.title'));
  await back();
  await openTab('Profile');
  await stop('free profile', shown('profile.freeTerms'));
  await openTab('Practice');
  await stop('free practice', shown('practice.games'));
  await press('patterns.title');
  await stop('free patterns', shown('patterns.chooseFree'));
  await back();
  await openTalk(guide);
  await stop('free player', button('player.lockedTranslation'));
  await playToEnd(guide);
  await stop('captured words', button('word.capture.see'));
  await press('word.capture.see');
  await stop('captured sheet', page.getByRole('dialog'));
  await guide.closeSheet();
  await back();
  await openTab('Home');
  await page.getByTestId('podcast-card').click();
  await media(page).expectPlaying();
  await playToEnd(guide);
  await stop('podcast ending', shown('podcast.upgrade.title'));
  await press('podcast.upgrade.action');
  await stop('paywall', button('paywall.buy.yearly'));
  await press('paywall.buy.yearly');
  await stop('podcast with toast', shown('paywall.unlocked'));
  await shown('paywall.unlocked').waitFor({ state: 'hidden' });
  await back();
  await tourOffline(guide);
}

export async function tourVideos(guide: Guide) {
  const { page, press, stop, shown, field, button, openTab, back, closeSheet } = guide;
  await stop('home', button('home.reviewNow'));
  await openTab('Discover');
  await stop('discover', page.getByTestId('video-pick').first());
  await press('discover.filters.title');
  await stop('filters', page.getByRole('dialog'));
  await closeSheet();
  await page
    .getByRole('button', { name: guide.text('discover.video.details') })
    .first()
    .click();
  await stop('video details', shown('discover.details.known'));
  await closeSheet();
  await press('discover.mine.title');
  await stop('my videos', page.getByTestId('video-row').filter({ visible: true }).first());
  await back();
  await press('discover.search.title');
  await stop('empty search', shown('discover.search.intro.title'));
  await field('discover.search.field').fill('octopus');
  await stop('search', shown('discover.search.playFrom'));
  await back();
  await openTalk(guide);
  await press('player.nextLine');
  await press('player.nextLine');
  await press('player.pause');
  await stop('player', page.getByTestId('active-line'));
  await page
    .getByTestId('active-line')
    .getByText(/^[a-z]{5,}$/)
    .last()
    .click();
  await stop('word', page.getByTestId('gloss'));
  await closeSheet();
  await press('player.speedIs');
  await stop('speed', page.getByRole('dialog'));
  await closeSheet();
  await back();
  await openTab('Home');
}

async function review({ page, press, stop, shown, button, back }: Guide) {
  const kinds = new Set<string>();
  await page.getByTestId('due-count').click();
  do {
    const kind = (await page.getByTestId(/^question-/).getAttribute('data-testid'))!;
    if (!kinds.has(kind)) await stop(kind, button('review.dontKnow'));
    await press('review.dontKnow');
    if (!kinds.has(kind)) await stop(`${kind} solution`, button('common.continue'));
    kinds.add(kind);
    await press('common.continue');
  } while (!(await page.getByTestId('review-score').count()));
  await stop('review result');
  await back();
  await page.getByTestId('due-count').click();
  await stop('nothing due', shown('review.nothingDue'));
}

export async function tourVocabulary(guide: Guide) {
  const { page, press, stop, shown, field, button, back, closeSheet } = guide;
  await page.getByTestId('word-count').click();
  await stop('book', bookRow(page, DUE_WORDS[0]).first());
  await press('book.arrange');
  await stop('arrange', page.getByRole('dialog'));
  await closeSheet();
  await field('book.search').fill('果酱罐');
  await bookRow(page, 'jar').first().click();
  await stop('entry', shown('word.entry.history'));
  await closeSheet();
  await press('book.clearSearch');
  await press('book.add.title');
  await field('book.add.word').fill('resilient');
  await stop('add word', page.getByRole('dialog').getByText(/adj\./));
  await press('book.add.submit');
  await stop('book with toast', button('common.undo'));
  await button('common.undo').waitFor({ state: 'hidden' });
  await press('book.openMemory');
  await stop('memory', shown('memory.forecast.title'));
  await back();
  await press('book.openWordLists');
  await stop('word lists', button('wordLists.import.choose'));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('wordLists.import.choose')]);
  await chooser.setFiles({
    name: 'words.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('jar\nbrisk\nvivid\nqzxqzx'),
  });
  await stop('import preview', page.getByTestId('import-added'));
  await back();
  await back();

  await review(guide);
}

async function playGame({ page, press, stop, text, button }: Guide, game: string) {
  await press(`games.${game}.title`);
  await stop(`${game} game`, page.getByTestId('prompt'));
  if (game === 'sentence') return;
  for (let question = 0, isLast = false; !isLast; question += 1) {
    await page.getByRole('radio').first().click();
    await press('common.check');
    if (question === 0) await stop(`${game} verdict`);
    if (game === 'scene') return;
    isLast = (await page.getByText(text('games.seeResult')).count()) > 0;
    await button(isLast ? 'games.seeResult' : 'common.continue').click();
  }
  await stop('game result', page.getByTestId('score'));
}

export async function tourStudy(guide: Guide) {
  const { page, press, stop, shown, field, button, openTab, back, closeSheet } = guide;
  await page.getByTestId('podcast-card').click();
  await media(page).expectPlaying();
  await stop('podcast', page.getByTestId('spoken-line'));
  await press('podcast.downloads.title');
  await stop('downloads', page.getByRole('dialog'));
  await closeSheet();
  await back();
  await openTab('Practice');
  await stop('practice', shown('practice.games'));
  for (const game of ['sentence', 'scene', 'matching']) {
    await playGame(guide, game);
    await back();
  }
  await press('lessons.title');
  await stop('countries', button('lessons.countries.AU'));
  await press('lessons.countries.AU');
  await stop('scenes', shown('lessons.words_other'));
  await shown('lessons.words_other').click();
  await stop('lesson', button('lessons.simulate'));
  await press('lessons.simulate');
  await field('lessons.dialogue.type').fill('你好');
  await press('lessons.dialogue.send');
  await stop('dialogue', shown('lessons.dialogue.notEnglish'));
  const replies = page.getByRole('radio', { disabled: false });
  while (await replies.count()) await replies.first().click();
  await stop('finished dialogue', shown('lessons.dialogue.finished'));
  for (let depth = 0; depth < 4; depth += 1) await back();
  await press('patterns.title');
  await stop('patterns', button('patterns.row'));
  await page.getByRole('button', { name: /^#1 / }).click();
  await press('patterns.parts.shadowing');
  await press('patterns.parts.examples');
  await stop('pattern');
  await back();
  await back();
  await openTab('Profile');
  await stop('profile', shown('profile.achievements'));
  for (const sheet of ['profile.level', 'profile.signOut.action', 'profile.deletion.action']) {
    await press(sheet);
    await stop(sheet, page.getByRole('dialog'));
    await closeSheet();
  }
}
