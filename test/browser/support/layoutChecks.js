// Both functions run in the page, so each must be self-contained.

/** Doubles the text size as a phone's accessibility setting does: icons and tab labels keep theirs. */
export function doubleTextSize() {
  const MAX_TITLE_SCALE = 1.3;
  const pinFontSize = (element, scale) => {
    element.style.fontSize = `${parseFloat(getComputedStyle(element).fontSize) * scale}px`;
  };
  document.querySelectorAll('[role=tab] *').forEach((element) => pinFontSize(element, 1));
  document
    .querySelectorAll('[data-testid=screen-title]')
    .forEach((element) => pinFontSize(element, MAX_TITLE_SCALE));
  for (const input of document.querySelectorAll('input, textarea')) {
    pinFontSize(input, 2);
    input.style.lineHeight = 'normal';
  }
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (rule.style?.fontSize.endsWith('px')) {
      rule.style.fontSize = `${parseFloat(rule.style.fontSize) * 2}px`;
    }
  }
}

/** Lists the texts of the top layer that are clipped or overlap, and the `labels` that are truncated. */
export function findLayoutProblems(labels) {
  const TOLERANCE_PX = 2;
  const topLayer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const listAncestors = (element) =>
    element ? [element, ...listAncestors(element.parentElement)] : [];
  const isScrollable = (element, overflowProperty) =>
    /auto|scroll/.test(getComputedStyle(element)[overflowProperty]);
  const hasOwnText = (element) =>
    [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && /[\p{L}\d]/u.test(node.data),
    );

  function isClippedOnAxis(element, overflowProperty, startEdge, endEdge) {
    const bounds = element.getBoundingClientRect();
    for (const ancestor of listAncestors(element.parentElement)) {
      if (isScrollable(ancestor, overflowProperty)) return false;
      const limits = ancestor.getBoundingClientRect();
      const isOutside =
        bounds[startEdge] < limits[startEdge] - TOLERANCE_PX ||
        bounds[endEdge] > limits[endEdge] + TOLERANCE_PX;
      if (isOutside && getComputedStyle(ancestor)[overflowProperty] === 'hidden') return true;
    }
    return false;
  }

  const isClipped = (element) =>
    isClippedOnAxis(element, 'overflowX', 'left', 'right') ||
    isClippedOnAxis(element, 'overflowY', 'top', 'bottom');

  function isTruncated(element) {
    const lineTolerance = parseFloat(getComputedStyle(element).fontSize) / 2;
    const overflows =
      element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      element.scrollHeight > element.clientHeight + lineTolerance;
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    return overflows && (!hasEllipsis || labels.includes(element.textContent));
  }

  // Content may scroll under a bar or toast, so only texts in the same scroller can collide.
  function areOverlapping(first, second) {
    const findScroller = (element) =>
      listAncestors(element).find((ancestor) => isScrollable(ancestor, 'overflow'));
    const [firstBounds, secondBounds] = [first, second].map((element) =>
      element.getBoundingClientRect(),
    );
    const getOverlap = (startEdge, endEdge) =>
      Math.min(firstBounds[endEdge], secondBounds[endEdge]) -
      Math.max(firstBounds[startEdge], secondBounds[startEdge]);
    return (
      getOverlap('left', 'right') > TOLERANCE_PX &&
      getOverlap('top', 'bottom') > TOLERANCE_PX &&
      findScroller(first) === findScroller(second)
    );
  }

  const texts = [...topLayer.querySelectorAll('div, h1, h2, h3')].filter(
    (element) =>
      hasOwnText(element) &&
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
  return texts.flatMap((element, index) => [
    ...(isClipped(element) ? [`clipped: ${element.textContent}`] : []),
    ...(isTruncated(element) ? [`truncated: ${element.textContent}`] : []),
    ...texts
      .slice(index + 1)
      .filter((other) => areOverlapping(element, other))
      .map((other) => `overlapping: ${element.textContent} | ${other.textContent}`),
  ]);
}
