import { serveModel } from '../models/serveModel';
import { loadKokoro } from './kokoro';
import { speak } from './utterance';

serveModel(loadKokoro, speak);
