// A report's image is `{ attachment, pageIndex?, size, title?, detail? }`. `pageIndex` selects a
// page of a PDF attachment.

// The pixel limits that give each size's box on the page about 240 dpi.
export const IMAGE_LIMITS = {
  cover: { maxWidth: 1040, maxHeight: 780 },
  large: { maxWidth: 850, maxHeight: 640 },
  small: { maxWidth: 560, maxHeight: 420 },
  page: { maxWidth: 1500, maxHeight: 2000 },
};

/** Encoded, because an imported path is untrusted and the key is embedded in HTML and JSON. */
export const getImageKey = ({ attachment, pageIndex = 0, size }) =>
  `${size}-${pageIndex}-${encodeURIComponent(attachment.fileUri)}`;

export const listImages = (report) => report.sections.flatMap((section) => section.images ?? []);

/** Keeps the images that satisfy `predicate`, and drops an image section left without any. */
export function filterImages(report, predicate) {
  const sections = report.sections
    .map((section) => ({ ...section, images: section.images?.filter(predicate) }))
    .filter((section) => section.type !== 'images' || section.images.length > 0);
  return { ...report, sections };
}
