import { textOf, type Cue } from './cue';
import type { DroppedCue } from './draft';

const SIGN_STYLE =
  /(?<![a-z])(?:signs?|titles?|notes?|comments?|credits?|staff|logo)(?![a-z])|screen|注释|註釋|标题|標題|屏幕|特效|名单/i;
/** A style with this share of all cues is dialogue, whatever it is called. */
const DIALOGUE_SHARE = 0.25;

/** ASS files keep signs, name captions and translators' notes beside the dialogue, in other styles. */
export function withoutOnScreenText(cues: Cue[]): { speech: Cue[]; dropped: DroppedCue[] } {
  const styles = new Map<string, Cue[]>();
  for (const cue of cues) {
    if (!cue.layout) continue;
    if (!styles.has(cue.layout.style)) styles.set(cue.layout.style, []);
    styles.get(cue.layout.style)?.push(cue);
  }
  const largest = [...styles.values()].reduce((most, style) => Math.max(most, style.length), 0);
  const signs = new Set(
    [...styles].flatMap(([name, style]) => {
      const positioned = style.filter((cue) => cue.layout?.positioned);
      const isMain = style.length === largest || style.length > Math.max(10, cues.length * DIALOGUE_SHARE);
      if (isMain) return [];
      return SIGN_STYLE.test(name) || positioned.length * 2 > style.length ? style : [];
    }),
  );
  return {
    speech: cues.filter((cue) => !signs.has(cue)),
    dropped: [...signs].map((cue) => ({
      startMs: cue.startMs,
      text: textOf(cue.rows.flat()),
      reason: 'on-screen text',
    })),
  };
}
