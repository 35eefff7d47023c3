import { launch, launchAs, openTab, press, screen, setOnline, settle, signIn, signOut } from './support/app';
import { FIRST, SECOND } from './support/fixtures';
import { players } from './support/player';
import { holdAnswer, requestsTo, server } from './support/server';
import { serveVideo, VIDEO } from './support/video';

const ROUTE = `GET /videos/${VIDEO.id}/key-words`;
const entry = {
  headword: 'thrive',
  phonetic: '',
  gloss: 'v. 茁壮成长',
  senses: [],
  tags: [],
  forms: [],
  band: 5,
};
const KEY_WORDS = {
  items: [{ entry, example: { en: 'They thrive.', zh: '', form: 'thrive' } }],
  nextCursor: null,
};

function wordsSentAs(learner) {
  const requests = requestsTo('POST /vocab/sync').filter((request) => request.learner === learner);
  return requests.flatMap(({ body }) => body.changes).map(({ word }) => word);
}

async function openVideo() {
  serveVideo();
  await launchAs();
  await openTab('Discover');
  await press(new RegExp(`^${VIDEO.title}`));
  await settle(() => players.at(-1).load());
}

test('a video that ends offline adds its key words once the network is back, even after a relaunch', async () => {
  server.routes[ROUTE] = KEY_WORDS;
  await openVideo();
  await setOnline(false);
  await settle(() => players.at(-1).finish());
  await launch();
  await setOnline(true);
  expect(screen.getByText('1 word added to your book')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(wordsSentAs(FIRST)).toEqual(['thrive']);

  await launch();
  expect(requestsTo(ROUTE)).toHaveLength(1);
});

test("key words that arrive after a sign-out stay out of the next learner's book, and wait for their own", async () => {
  const answer = holdAnswer(ROUTE);
  await openVideo();
  await settle(() => players.at(-1).finish());
  await press('Back');
  await signOut();
  await signIn(SECOND);
  await settle(() => answer(KEY_WORDS));
  expect(wordsSentAs(SECOND)).toEqual([]);

  await signOut();
  await signIn(FIRST);
  expect(wordsSentAs(FIRST)).toEqual(['thrive']);
});
