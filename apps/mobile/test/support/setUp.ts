import { quit } from './app';
import { resetPhone } from './phone';
import { resetPlayers } from './player';
import { resetServer } from './server';

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 6, 9),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  resetPhone();
  resetPlayers();
  resetServer();
});

afterEach(quit);
