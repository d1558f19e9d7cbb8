// These run in the page, so each can use nothing from outside itself.

/** Text that is off the screen, cut off, out of its box, or broken inside a word or number. */
export function textFaults(): string[] {
  const SLACK = 2;
  // Longer runs, such as an email address, have to break somewhere.
  const LONGEST_WORD = 13;
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

  function placeFault(word: DOMRect, owner: Element) {
    let scrollsDown = false;
    let pinned = false;
    for (let box: Element | null = owner; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.display === 'contents' || style.display === 'inline') continue;
      // Shortened on purpose, or within reach by scrolling sideways.
      if (style.textOverflow === 'ellipsis' || /auto|scroll/.test(style.overflowX)) return null;
      scrollsDown ||= /auto|scroll/.test(style.overflowY);
      // A badge hangs over the corner of what it is pinned to. The boxes around that still count.
      const overhung = pinned && style.overflowX === 'visible';
      pinned = style.position === 'absolute';
      if (overhung) continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (word.left < left - SLACK || word.right > right + SLACK) return 'overflows sideways';
      const middle = (word.top + word.bottom) / 2;
      const cuts = box === owner.parentElement || (style.overflowY === 'hidden' && !scrollsDown);
      if (cuts && (middle - word.height / 3 < top || middle + word.height / 3 > bottom))
        return 'is cut off';
    }
    return null;
  }

  const faults = new Set<string>();
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const owner = node.parentElement;
    if (!owner?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    if (owner.closest('textarea, [aria-hidden=true]:has([role=heading])')) continue;
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-–—/]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set(
        [...range.getClientRects()]
          .filter(part => part.width > 0)
          .map(part => Math.round(part.top)),
      );
      const fault =
        lines.size > 1 && word.length <= LONGEST_WORD
          ? `breaks inside "${word}"`
          : placeFault(range.getBoundingClientRect(), owner);
      if (fault) faults.add(`"${node.data.slice(0, 60)}" ${fault}`);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways');
  for (const box of scope.querySelectorAll('div')) {
    const { overflowX, overflowY } = getComputedStyle(box);
    if (
      overflowX === 'hidden' &&
      overflowY === 'auto' &&
      box.scrollWidth > box.clientWidth + SLACK
    ) {
      faults.add(`Something is ${box.scrollWidth - box.clientWidth} px too wide for its list`);
    }
  }
  return [...faults];
}

export function smallTargets(least: number): string[] {
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const controls = scope.querySelectorAll(
    '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]',
  );
  return [...controls].flatMap(control => {
    const { width, height } = control.getBoundingClientRect();
    // A chart's bars are narrow but tall, and give a thumb as much to hit.
    const fits = Math.round(height) >= least && (Math.round(width) >= least || height >= 2 * least);
    if (fits || !control.checkVisibility()) return [];
    return `"${control.ariaLabel ?? control.textContent}" is only ${Math.round(width)}×${Math.round(height)}`;
  });
}
