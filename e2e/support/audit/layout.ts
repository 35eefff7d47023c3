export interface Insets {
  top: number;
  bottom: number;
}

/** Runs in the page. Says what overflows, is cut off, breaks mid-word, or cannot be brought into the safe area. */
export function layoutFaults(insets: Insets): string[] {
  const SLACK = 2;
  const LEAST_SCROLLING_SHARE = 0.18;
  /** Longer words cannot fit a line of the narrowest phone at twice the size. */
  const WORDS = /(?<![\w@./:-])[A-Za-z0-9]{2,12}(?![\w@/:-])/g;
  const faults = new Set<string>();
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const style = (element: Element) => getComputedStyle(element);
  const name = (element: Element) => `“${(element.ariaLabel ?? element.textContent!).slice(0, 30)}”`;
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') =>
    /auto|scroll/.test(style(element)[axis]);
  const lineage = (element: Element | null): Element[] =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const isShortened = (element: Element) =>
    style(element).textOverflow === 'ellipsis' || style(element).webkitLineClamp !== 'none';

  function checkReach(element: Element) {
    const box = element.getBoundingClientRect();
    const lists = lineage(element.parentElement).filter((outer) => scrolls(outer, 'overflowY'));
    const above = lists.reduce((sum, list) => sum + list.scrollTop, 0);
    const below = lists.reduce((sum, list) => sum + list.scrollHeight - list.clientHeight, 0) - above;
    if (box.top + above < insets.top - SLACK || box.bottom - below > innerHeight - insets.bottom + SLACK) {
      faults.add(`${name(element)} cannot be brought into the safe area`);
    }
    for (const list of lists) {
      const isCramped =
        list.clientHeight < Math.min(list.scrollHeight - SLACK, LEAST_SCROLLING_SHARE * innerHeight);
      if (isCramped && list.role !== 'list')
        faults.add(`${name(list)} scrolls in only ${list.clientHeight} points`);
    }
  }

  function checkText(node: Text, parent: Element) {
    const range = document.createRange();
    for (const { 0: word, index } of node.data.matchAll(WORDS)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const tops = new Set(
        [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
      );
      if (tops.size > 1) faults.add(`“${word}” breaks mid-word`);
    }
    const block = lineage(parent).find((outer) => style(outer).display !== 'inline')!;
    range.selectNodeContents(block);
    const isCut = isShortened(block);
    const box = block.getBoundingClientRect();
    if (!isCut && block.scrollWidth > box.width + SLACK) faults.add(`${name(block)} is wider than its box`);
    if (isCut && block.scrollWidth > box.width && box.width < 3 * parseFloat(style(block).fontSize)) {
      faults.add(`${name(block)} is shortened to almost nothing`);
    }
    let axes = ['x', 'y'];
    for (const outer of lineage(block.parentElement)) {
      if (scrolls(outer, 'overflowX')) axes = axes.filter((axis) => axis !== 'x');
      if (scrolls(outer, 'overflowY')) axes = axes.filter((axis) => axis !== 'y');
      const { overflowX, borderTopWidth, backgroundColor } = style(outer);
      if (overflowX === 'visible' && borderTopWidth === '0px' && backgroundColor === 'rgba(0, 0, 0, 0)')
        continue;
      const frame = outer.getBoundingClientRect();
      const spill = {
        x: Math.max(frame.left - box.left, box.right - frame.right),
        y: Math.max(frame.top - box.top, box.bottom - frame.bottom),
      };
      if (axes.some((axis) => spill[axis] > SLACK)) faults.add(`${name(block)} spills out of its frame`);
    }
    checkReach(block);
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const parent = node.parentElement!;
    const isWords = /[\p{L}\p{N}]/u.test(node.data) && !parent.closest('svg, textarea');
    if (isWords && isShown(parent)) checkText(node, parent);
  }
  [...root.querySelectorAll('[tabindex="0"]:is(button, [role]), input')]
    .filter((control) => isShown(control) && control.role !== 'dialog')
    .forEach(checkReach);
  if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');
  return [...faults];
}
