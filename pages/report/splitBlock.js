function measureTextBottom(textNode, endOffset) {
  const range = new Range();
  range.setStart(textNode, 0);
  range.setEnd(textNode, endOffset);
  return range.getBoundingClientRect().bottom;
}

/** Binary search for the length of the lines of `textNode` that end above `maxBottom`. */
function countFittingCharacters(textNode, maxBottom) {
  let fittingCount = 0;
  let overflowingCount = textNode.length;
  while (overflowingCount - fittingCount > 1) {
    const middleCount = Math.floor((fittingCount + overflowingCount) / 2);
    if (measureTextBottom(textNode, middleCount) > maxBottom) overflowingCount = middleCount;
    else fittingCount = middleCount;
  }
  return fittingCount;
}

/** Returns the range of `cell` below `maxBottom`, which is empty if all of its text fits. */
function findOverflowRange(cell, maxBottom) {
  const range = new Range();
  range.selectNodeContents(cell);
  const walker = document.createTreeWalker(cell, NodeFilter.SHOW_TEXT);
  for (let textNode = walker.nextNode(); textNode; textNode = walker.nextNode()) {
    if (measureTextBottom(textNode, textNode.length) > maxBottom) {
      range.setStart(textNode, countFittingCharacters(textNode, maxBottom));
      return range;
    }
  }
  range.collapse();
  return range;
}

/** Moves the lines of `block` below `maxBottom` into a new block with the same cells. */
export function splitBlock(block, maxBottom) {
  const cells = [...block.children];
  const overflowRanges = cells.map((cell) => findOverflowRange(cell, maxBottom));
  const remainder = block.cloneNode();
  cells.forEach((cell, index) => {
    remainder.appendChild(cell.cloneNode()).append(overflowRanges[index].extractContents());
  });
  return remainder;
}
