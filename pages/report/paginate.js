import { splitBlock } from './splitBlock';

// Room for a block's padding and line spacing below the last glyphs that stay on the page.
const SPLIT_MARGIN_PX = 28;
// With less room than this, a block that has to be split starts on the next page.
const MIN_FIRST_PART_HEIGHT_PX = 320;

const getBounds = (element) => element.getBoundingClientRect();

const measureHeight = (elements) =>
  elements.reduce((height, element) => height + getBounds(element).height, 0);

/** Groups each block with the subheading before it, so that no page ends in a subheading. */
function groupBlocks(section) {
  return [...section.querySelectorAll(':scope > .block:not(.subheading)')].map((block) =>
    block.previousElementSibling?.matches('.subheading')
      ? [block.previousElementSibling, block]
      : [block],
  );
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
    const { height, bottom } = getBounds(contentArea);
    const fitsOnOnePage = measureHeight([sectionPart.firstElementChild, ...blocks]) <= height;
    return fitsOnOnePage || bottom - getBounds(blocks[0]).top < MIN_FIRST_PART_HEIGHT_PX;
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

  for (const section of sections) {
    startSectionPart(section);
    groupBlocks(section).forEach(placeBlocks);
  }
}
