import { groupBy } from '../../collections';
import { addDays, getYear } from '../../dates';
import { sumWeights } from '../confidence';
import { classifyLabel, matchAny, normalizeLabel } from '../labels';
import { findCellAbove, getTextConfidence } from '../layout/rowLookup';
import { maxBy } from '../../statistics';
import { findPrintedDates } from './findPrintedDates';
import { inferDateOrder } from './inferDateOrder';

// The first match wins.
const ROLE_RULES = [
  [
    'issue',
    matchAny(
      /(rechnungs|rechn|beleg|kauf|ausstellungs|quittungs|\bbon|\bre|\brg) ?(und \w+)?datum/,
      /\b(invoice|inv|receipt|issue|purchase|sales?|bill|transaction) date|\btax point/,
      /date of (issue|invoice|purchase|sale)|\b(issued|invoiced|ausgestellt|gekauft)\b/,
    ),
  ],
  [
    'deadline',
    matchAny(
      /\b(due|until|till|before|by|valid|exp\w*|warranty|next|returns?|birth|born|ends?)\b/,
      /\b(bis|geb|geboren)\b|fallig|zahlbar|zahlungsziel|gultig|garantie|nachste|spatestens|geburt|inspektion/,
    ),
  ],
  [
    'delivery',
    /liefer|leistung|versand|abhol|ubergabe|deliver|\bship|dispatch|collect|pick ?up|supply/,
  ],
  [
    'order',
    /bestell|auftrag|angebot|annahme|\border|\bquot|booked|period|zeitraum|\b(since|seit)\b/,
  ],
  [
    'issue',
    /\b(\w*rechnung|quittung|beleg|kaufvertrag|gutschrift|invoice|receipt)( \w{1,3}| nummer| number){0,3} (vom|dated|of)$/,
  ],
  ['generic', /\b(dat[eu]\w?|den)\b|^vom$/],
];
const ROLE_WEIGHTS = { issue: 6.5, generic: 4.5, delivery: 1, order: 0.8, deadline: -2 };
const UNLABELLED_WEIGHT = 2;

const WEIGHTS = {
  hasTime: 2,
  followsPlace: 1.5,
  isFirst: 0.9,
  isInRange: -3,
  isInCode: -2,
  isDamaged: -1.5,
  isFuture: -6,
  isAncient: -2.5,
  contradictsPaper: -4,
  contradictsPreference: -0.3,
  illegibility: -1.5,
};
const REPEAT_WEIGHT = 0.8;
const MAX_REPEAT_COUNT = 2;
const MAX_USUAL_AGE_YEARS = 20;
const TIME_PATTERN = /\d ?: ?[0-5]\d|\d\.\d\d ?([ap]m|uhr)/i;

// The nearest cell decides, since another column of the page may share the row.
function findRole(printedDate, labelStart) {
  const { row, start } = printedDate;
  const classify = (text) => classifyLabel(normalizeLabel(text), ROLE_RULES);
  const labelCell = row.cells
    .filter((cell) => /[a-z]{2}/i.test(row.text.slice(cell.start, Math.min(cell.end, start))))
    .pop();
  const ownRole =
    labelCell && classify(row.text.slice(Math.max(labelStart, labelCell.start), start));
  if (ownRole) return ownRole;
  const heading = findCellAbove(printedDate);
  return heading && !/\d\d/.test(heading.text) ? classify(heading.text) : undefined;
}

function scoreContext(printedDate, previousDate) {
  const { row, start, end } = printedDate;
  const labelStart = previousDate?.row === row ? previousDate.end : 0;
  const [before, after] = [row.text.slice(labelStart, start), row.text.slice(end)];
  const evidence = {
    hasTime: TIME_PATTERN.test(row.text),
    followsPlace: /[a-z], (den |am )?$/.test(before),
    isFirst: !previousDate,
    isInRange:
      /^ ?(-|–|bis|to) ?\d\d?[ ./-]/.test(after) ||
      (labelStart > 0 && /^ ?(-|–|to) ?$/.test(before)),
    isInCode: /[A-Z#]-?$/.test(before) || /^-?[A-SU-Z]/.test(after),
    isDamaged: printedDate.isDamaged,
    illegibility: 1 - getTextConfidence(printedDate),
  };
  return (
    (ROLE_WEIGHTS[findRole(printedDate, labelStart)] ?? UNLABELLED_WEIGHT) +
    sumWeights(evidence, WEIGHTS)
  );
}

/** Returns candidates for the date on which the paper was issued. */
export function findDates(rows, text, { today, prefersMonthFirst }) {
  const printedDates = findPrintedDates(rows);
  const paperOrder = inferDateOrder(printedDates, text);
  const likelyOrder = paperOrder ?? (prefersMonthFirst ? 'monthFirst' : 'dayFirst');
  // A shop in another time zone may be a day ahead.
  const latestDate = addDays(today, 1);

  const readings = printedDates.flatMap((printedDate, index) => {
    const { date, dayFirst, monthFirst, row } = printedDate;
    const contextScore = scoreContext(printedDate, printedDates[index - 1]);
    return [date, dayFirst, monthFirst].filter(Boolean).map((value) => {
      const isUnlikely = value !== (printedDate[likelyOrder] ?? value);
      const evidence = {
        contradictsPaper: isUnlikely && paperOrder !== null,
        contradictsPreference: isUnlikely,
        isFuture: value > latestDate,
        isAncient: getYear(today) - getYear(value) > MAX_USUAL_AGE_YEARS,
      };
      const score = contextScore + sumWeights(evidence, WEIGHTS);
      return { value, score, line: row.text, textConfidence: getTextConfidence(printedDate) };
    });
  });

  return [...groupBy(readings, (reading) => reading.value).values()].map((group) => {
    const best = maxBy(group, (reading) => reading.score);
    return {
      ...best,
      score: best.score + REPEAT_WEIGHT * Math.min(MAX_REPEAT_COUNT, group.length - 1),
    };
  });
}
