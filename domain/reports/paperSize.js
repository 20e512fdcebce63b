const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the `{ width, height }` in points of the paper that `region` uses. */
export const getPaperSize = (region) => (LETTER_REGIONS.includes(region) ? LETTER : A4);
