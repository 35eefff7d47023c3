import type { Subject } from '../subject';
import { listRoutes } from './listRoutes';
import { videoRoutes } from './videoRoutes';

export const catalog: Subject = {
  routes(app, context) {
    listRoutes(app, context);
    videoRoutes(app, context);
  },
  async loadStarter(context) {
    const { loadStarterTalks } = await import('./starter');
    await loadStarterTalks(context);
  },
};
