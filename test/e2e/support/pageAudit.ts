// These functions run in the page, so each is self-contained.

/** Describes each text that overflows or overlaps, and each amount that is truncated or broken. */
export function findLayoutFaults() {
  const TOLERANCE = 1.5;
  const faults = [];
  const visibleLines = [];

  function listAncestors(element) {
    return element === document.body ? [] : [element, ...listAncestors(element.parentElement)];
  }

  function intersectRectangles(first, second) {
    return {
      left: Math.max(first.left, second.left),
      right: Math.min(first.right, second.right),
      top: Math.max(first.top, second.top),
      bottom: Math.min(first.bottom, second.bottom),
    };
  }

  const hasArea = rectangle =>
    rectangle.right - rectangle.left > TOLERANCE && rectangle.bottom - rectangle.top > TOLERANCE;

  function checkWord(node, word, isAmount) {
    const range = document.createRange();
    range.setStart(node, word.index);
    range.setEnd(node, word.index + word[0].length);
    const lines = [...range.getClientRects()];
    if (isAmount && new Set(lines.map(line => line.top)).size > 1) {
      faults.push(`Amount broken across lines: ${node.data}`);
    }

    for (const {left, right, top, bottom, height} of lines) {
      // The glyphs fill about the central half of a line's rectangle.
      let rectangle = {left, right, top: top + height / 4, bottom: bottom - height / 4};
      let mayOverflow = false;
      for (const ancestor of listAncestors(node.parentElement)) {
        const style = getComputedStyle(ancestor);
        const bounds = ancestor.getBoundingClientRect();
        mayOverflow ||=
          style.overflowX === 'auto' || (style.textOverflow === 'ellipsis' && !isAmount);
        const isOutside = left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE;
        if (isOutside && !mayOverflow && style.display !== 'contents') {
          faults.push(`Horizontal overflow: ${node.data}`);
        }
        if (style.overflow !== 'visible') {
          rectangle = intersectRectangles(rectangle, bounds);
        }
      }
      // A toast is opaque and is meant to cover the screen for a moment.
      if (hasArea(rectangle) && !node.parentElement.closest('[data-testid=toast]')) {
        visibleLines.push({node, rectangle});
      }
    }
  }

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (
      node.parentElement.checkVisibility({visibilityProperty: true, opacityProperty: true}) &&
      !node.parentElement.closest('[aria-hidden=true]:has([role=heading])')
    ) {
      const isAmount = node.parentElement.dataset.testid === 'amount';
      [...node.data.matchAll(/\S+/g)].forEach(word => checkWord(node, word, isAmount));
    }
  }

  for (const [index, first] of visibleLines.entries()) {
    for (const second of visibleLines.slice(index + 1)) {
      if (
        first.node !== second.node &&
        hasArea(intersectRectangles(first.rectangle, second.rectangle))
      ) {
        faults.push(`Overlap: ${first.node.data} and ${second.node.data}`);
      }
    }
  }
  return [...new Set(faults)];
}

/** Describes each control that lacks a role, a name or a state, or that cannot be reached. */
export function findControlFaults() {
  const STATE_ATTRIBUTES = {
    radio: 'aria-checked',
    checkbox: 'aria-checked',
    switch: 'aria-checked',
    tab: 'aria-selected',
  };
  const MIN_SCROLL_VIEW_HEIGHT = 40;

  /** A control in a scroll view is reachable when the scroll view is. */
  function isReachable(element) {
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).overflow.includes('auto')) {
        return ancestor.clientHeight >= MIN_SCROLL_VIEW_HEIGHT && isReachable(ancestor);
      }
    }
    const {left, right, top, bottom} = element.getBoundingClientRect();
    return left > -1 && top > -1 && right < innerWidth + 1 && bottom < innerHeight + 1;
  }

  const controls = [...document.querySelectorAll('[tabindex="0"], button, input, textarea')].filter(
    control => !control.closest('[aria-hidden=true]'),
  );
  return controls.flatMap(control => {
    const name = control.ariaLabel || control.textContent;
    const stateAttribute = STATE_ATTRIBUTES[control.role];
    return [
      !control.role && !control.matches('input, textarea') && `No role: ${name}`,
      !name && `No name: ${control.outerHTML.slice(0, 80)}`,
      stateAttribute && !control.hasAttribute(stateAttribute) && `No state: ${name}`,
      !isReachable(control) && `Unreachable: ${name}`,
    ].filter(Boolean);
  });
}
