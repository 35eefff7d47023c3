/** Runs in the page. Says which controls are too small, lack a role, are covered, or take the focus while hidden. */
export function controlFaults(): string[] {
  const TARGET = 44;
  const CONTROLS = 'a, button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const faults: string[] = [];
  const root = document.querySelector('[role=dialog]') ?? document.body;

  function isUnderScrollEdge(control: Element, x: number, y: number): boolean {
    for (let outer = control.parentElement; outer; outer = outer.parentElement) {
      const { top, right, bottom, left } = outer.getBoundingClientRect();
      const scrolls = /auto|scroll/.test(getComputedStyle(outer).overflow);
      if (scrolls && (x <= left || x >= right - 1 || y <= top || y >= bottom - 1)) return true;
    }
    return false;
  }

  function canScrollClear(control: Element): boolean {
    for (let outer = control.parentElement; outer; outer = outer.parentElement) {
      const scrolls = /auto|scroll/.test(getComputedStyle(outer).overflowY);
      if (scrolls && outer.scrollHeight > outer.clientHeight) return true;
    }
    return false;
  }

  for (const control of root.querySelectorAll<HTMLElement>(`${CONTROLS}, [tabindex="0"]`)) {
    if (!control.checkVisibility({ visibilityProperty: true })) continue;
    const name = `“${(control.ariaLabel ?? control.textContent!).slice(0, 30)}”`;
    if (control.closest('[aria-hidden=true]')) {
      if (control.tabIndex >= 0) faults.push(`${name} is hidden but takes the focus`);
      continue;
    }
    if (!control.matches(CONTROLS)) {
      const scrolls = /auto|scroll/.test(getComputedStyle(control).overflowY);
      if (!control.role && !scrolls) faults.push(`${name} takes the focus but has no role`);
      continue;
    }
    if (name === '“”') faults.push(`A ${control.role ?? control.tagName} has no label`);
    if (control.tabIndex < 0 && !control.ariaDisabled) faults.push(`${name} is out of the keyboard's reach`);
    const { left, top, width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < TARGET) faults.push(`${name} is only ${width} by ${height}`);
    const [x, y] = [left + width / 2, top + height / 2];
    if (control.ariaDisabled || isUnderScrollEdge(control, x, y) || canScrollClear(control)) continue;
    if (!control.contains(document.elementFromPoint(x, y))) faults.push(`${name} is covered`);
  }
  return faults;
}
