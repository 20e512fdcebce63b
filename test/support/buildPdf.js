import { assemblePdf } from '../../dev/sample/paper/assemblePdf';

const PASSWORD_HASH = `<${'ab'.repeat(32)}>`;
const ENCRYPTION_ENTRIES = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${PASSWORD_HASH} /U ${PASSWORD_HASH} >>`;
const FONT = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>';
const FIRST_PAGE_OBJECT_NUMBER = 3;
const OBJECTS_PER_PAGE = 3;

const buildStream = (entries, content) =>
  `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;

const drawLine = (text, lineIndex, pageHeight) =>
  `BT /Text 12 Tf 50 ${pageHeight - 60 - 20 * lineIndex} Td <${Buffer.from(text, 'latin1').toString('hex')}> Tj ET`;

function listPageObjects(
  { width = 595, height = 842, rotation = 0, lines = [], image },
  objectNumber,
) {
  const resources = `<< /Font << /Text ${FONT} >> /XObject << /Scan ${objectNumber + 2} 0 R >> >>`;
  const operators = lines.map((text, lineIndex) => drawLine(text, lineIndex, height));
  if (image) operators.push(`${width} 0 0 ${height} 0 0 cm /Scan Do`);
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Rotate ${rotation} /Resources ${resources} /Contents ${objectNumber + 1} 0 R >>`,
    buildStream('', operators.join('\n')),
    image
      ? buildStream(`/Subtype /Image ${image.entries}`, image.bytes.toString('latin1'))
      : 'null',
  ];
}

/**
 * Builds a PDF as a Buffer. A page is `{ width, height, rotation, lines, image }`, all optional.
 * `lines` are Latin-1 text in 12-point Helvetica, the first with its baseline at (50, 60).
 * `image` is `{ entries, bytes }`, an image dictionary and its stream, drawn over the whole page.
 */
export function buildPdf(pages, { isLocked = false } = {}) {
  const getObjectNumber = (pageIndex) => FIRST_PAGE_OBJECT_NUMBER + OBJECTS_PER_PAGE * pageIndex;
  const pageReferences = pages.map((_page, pageIndex) => `${getObjectNumber(pageIndex)} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] >>`,
    ...pages.flatMap((page, pageIndex) => listPageObjects(page, getObjectNumber(pageIndex))),
  ];
  return Buffer.from(assemblePdf(objects, isLocked ? ENCRYPTION_ENTRIES : ''), 'latin1');
}
