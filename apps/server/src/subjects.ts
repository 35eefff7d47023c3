import { accounts } from './accounts/subject';
import { activity } from './activity/subject';
import { billing } from './billing/subject';
import { catalog } from './catalog/subject';
import { curation } from './curation/subject';
import { dictionary } from './dictionary/subject';
import { lessons } from './lessons/subject';
import { media } from './media/subject';
import { patterns } from './patterns/subject';
import { podcasts } from './podcasts/subject';
import { speech } from './speech/subject';
import { translation } from './translation/subject';
import { vocabulary } from './vocabulary/subject';
import type { Subject } from './subject';

/** In the order in which their starter content loads. */
export const subjects: Record<string, Subject> = {
  accounts,
  billing,
  activity,
  media,
  dictionary,
  speech,
  vocabulary,
  catalog,
  translation,
  curation,
  patterns,
  podcasts,
  lessons,
};
