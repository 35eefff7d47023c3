import { quit, startClock } from './app';
import { resetPhone } from './phone';
import { resetPlayers } from './player';
import { resetServer } from './server';

beforeEach(() => {
  startClock(new Date(2027, 0, 6, 9));
  resetPhone();
  resetPlayers();
  resetServer();
});

afterEach(quit);
