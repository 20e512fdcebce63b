/** Numbers `objects` from 1, the catalog, and returns the PDF file as a Latin-1 string. */
export function assemblePdf(objects, trailerEntries = '') {
  let body = '%PDF-1.5\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>`;
  return `${body}${crossReferences}trailer\n${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
}
