/** Runs in the page before the app, and from then on notes in `window.motions` whatever glides, turns or spins. */
export function recordMotion(): void {
  const STEPS_OF_AN_ANIMATION = 4;
  const motions = new Set<string>();
  Object.assign(window, { motions });

  for (const method of ['scroll', 'scrollTo'] as const) {
    const scroll = Element.prototype[method];
    Element.prototype[method] = function (this: Element, ...args) {
      if ((args[0] as ScrollToOptions)?.behavior === 'smooth') motions.add('smooth scroll');
      return Reflect.apply(scroll, this, args);
    };
  }

  addEventListener('animationstart', ({ target }) => {
    const animations = (target as Element).getAnimations();
    if (animations.some(({ playState }) => playState === 'running')) motions.add('CSS animation');
  });

  const transforms = new WeakMap<Node, Set<string>>();
  new MutationObserver((changes) => {
    for (const { target } of changes) {
      const seen = (transforms.get(target) ?? new Set()).add((target as HTMLElement).style.transform);
      transforms.set(target, seen);
      if (seen.size > STEPS_OF_AN_ANIMATION) motions.add('changing transform');
    }
  }).observe(document, { subtree: true, attributeFilter: ['style'] });
}
