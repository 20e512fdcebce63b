/**
 * Turns a self-contained HTML document into a PDF and hands it to the user. Scripts in the
 * document may not run, and the printer adds no margins, headers or footers.
 */
export const Printer = [
  'sharePdf', // ({ html, paperSize, fileName }) → promise. paperSize is { width, height } in points.
];
