import { assemblePdf } from './assemblePdf';

const PAGE_HEIGHT = 595;
const MARGIN = 40;
const FIRST_PAGE_OBJECT_NUMBER = 3;
const HEADER_BAND = '0.02 0.23 0.36 rg 0 505 420 90 re f';

const describeFont = (name) =>
  `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
const RESOURCES = `<< /Font << /Regular ${describeFont('Helvetica')} /Bold ${describeFont('Helvetica-Bold')} >> >>`;

const ROW_STYLES = {
  letterhead: { advance: 56, operators: '1 g /Bold 24 Tf' },
  title: { advance: 78, operators: '0.1 g /Bold 17 Tf' },
  paragraph: { advance: 32, operators: '0.1 g /Regular 12 Tf' },
  line: { advance: 20, operators: '0.1 g /Regular 12 Tf' },
};

function buildContentStream({ rows }) {
  let baseline = PAGE_HEIGHT;
  let content = HEADER_BAND;
  for (const [styleName, text] of rows) {
    const { advance, operators } = ROW_STYLES[styleName];
    baseline -= advance;
    content += `\nBT ${operators} ${MARGIN} ${baseline} Td (${text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
  }
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** Returns the Latin-1 rows of `pages` as the data uri of an A5 PDF with a text layer. */
export function typesetPdf(pages) {
  const objectNumbers = pages.map((_page, index) => FIRST_PAGE_OBJECT_NUMBER + 2 * index);
  const pageReferences = objectNumbers.map((objectNumber) => `${objectNumber} 0 R`);
  const pdf = assemblePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] >>`,
    ...pages.flatMap((page, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 ${PAGE_HEIGHT}] /Resources ${RESOURCES} /Contents ${objectNumbers[index] + 1} 0 R >>`,
      buildContentStream(page),
    ]),
  ]);
  return `data:application/pdf;base64,${btoa(pdf)}`;
}
