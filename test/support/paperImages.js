import sharp from 'sharp';
import { escapeHtml } from '../../domain/escapeHtml';

const WIDTH = 1000;
const ROW_HEIGHT = 56;
const MARGIN = 60;

/** Draws `rows` of `[leftText, rightText?]` on white paper, as a JPEG for a picker. */
export async function drawPaperImage(rows) {
  const texts = rows.map(([leftText, rightText = ''], index) => {
    const y = MARGIN + ROW_HEIGHT * (index + 1);
    return `<text x="${MARGIN}" y="${y}">${escapeHtml(leftText)}</text>
      <text x="${WIDTH - MARGIN}" y="${y}" text-anchor="end">${escapeHtml(rightText)}</text>`;
  });
  const height = 2 * MARGIN + ROW_HEIGHT * (rows.length + 1);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}"
    font-family="Liberation Sans, Arial, sans-serif" font-size="34">${texts.join('')}</svg>`;
  const buffer = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
  return { name: 'paper.jpg', mimeType: 'image/jpeg', buffer };
}

export const drawReceiptImage = () =>
  drawPaperImage([
    ['Zweirad Lindner GmbH'],
    ['Hafenstraße 12, 24103 Kiel'],
    ['Zahlbar bis', '28.03.2024'],
    ['Rechnungsdatum', '14.03.2024'],
    ['1 Trekkingrad Stevens Savoie', '1.199,00'],
    ['Rahmennummer: WK48273916'],
    ['1 Faltschloss', '79,90'],
    ['Netto', '1.074,71'],
    ['MwSt 19%', '204,19'],
    ['Gesamtbetrag EUR', '1.278,90'],
  ]);
