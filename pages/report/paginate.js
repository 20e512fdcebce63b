import { splitBlock } from './splitBlock';

// Room for a block's padding and line spacing below the last glyphs that stay on the page.
const SPLIT_MARGIN_PX = 28;
// How much of a page may stay empty to keep a small group together, or to start a long text afresh.
const MAX_UNUSED_HEIGHT_PX = 260;
const MAX_SMALL_GROUP_BLOCK_COUNT = 8;

const getBounds = (element) => element.getBoundingClientRect();

const measureHeight = (elements) =>
  elements.reduce((height, element) => height + getBounds(element).height, 0);

const isSubheading = (block) => block.matches('.subheading');

// No page ends in a subheading or starts with a table's total.
const canStartPage = (block, previousBlock) =>
  !isSubheading(previousBlock) && !block.matches('.total');

/** Splits `blocks` into lists, before each block for which `isBoundary(block, previousBlock)` holds. */
function splitBefore(blocks, isBoundary) {
  const lists = [];
  blocks.forEach((block, index) => {
    if (index === 0 || isBoundary(block, blocks[index - 1])) lists.push([]);
    lists.at(-1).push(block);
  });
  return lists;
}

/**
 * Distributes the blocks of `sections` over pages. `addPage()` returns the content area of a new
 * page. A section's head repeats on each of its pages, and only a block taller than a page is split.
 */
export function paginate(sections, addPage) {
  let contentArea = addPage();
  let sectionPart;

  const isOverflowing = (block) => getBounds(block).bottom > getBounds(contentArea).bottom;

  function startSectionPart(section) {
    sectionPart = contentArea.appendChild(section.cloneNode());
    sectionPart.append(section.firstElementChild.cloneNode(true));
  }

  function moveToNextPage(blocks) {
    const previousPart = sectionPart;
    contentArea = addPage();
    startSectionPart(previousPart);
    sectionPart.append(...blocks);
    if (previousPart.childElementCount === 1) previousPart.remove();
    else sectionPart.classList.add('continued');
  }

  function shouldStartOnNextPage(blocks) {
    if (contentArea.querySelector('.block') === blocks[0]) return false;
    if (blocks[0].querySelector('.image')) return true;
    const { height, bottom } = getBounds(contentArea);
    const fitsOnOnePage = measureHeight([sectionPart.firstElementChild, ...blocks]) <= height;
    return fitsOnOnePage || bottom - getBounds(blocks[0]).top < MAX_UNUSED_HEIGHT_PX;
  }

  function flowAcrossPages(block) {
    let remainder = sectionPart.appendChild(block);
    while (isOverflowing(remainder)) {
      remainder = splitBlock(remainder, getBounds(contentArea).bottom - SPLIT_MARGIN_PX);
      moveToNextPage([remainder]);
    }
  }

  function placeBlocks(blocks) {
    sectionPart.append(...blocks);
    if (!isOverflowing(blocks.at(-1))) return;
    if (shouldStartOnNextPage(blocks)) moveToNextPage(blocks);
    blocks.forEach((block) => block.remove());
    blocks.forEach(flowAcrossPages);
  }

  function keepSmallGroupTogether(blocks) {
    if (blocks.length > MAX_SMALL_GROUP_BLOCK_COUNT) return;
    sectionPart.append(...blocks);
    const isSmall = measureHeight(blocks) < MAX_UNUSED_HEIGHT_PX;
    if (isSmall && isOverflowing(blocks.at(-1))) moveToNextPage(blocks);
    blocks.forEach((block) => block.remove());
  }

  for (const section of sections) {
    startSectionPart(section);
    for (const group of splitBefore(section.querySelectorAll('.block'), isSubheading)) {
      keepSmallGroupTogether(group);
      splitBefore(group, canStartPage).forEach(placeBlocks);
    }
  }
}
