import { foldText } from '../../text';
import { classifyLabel, matchAny, normalizeLabel } from '../labels';
import { findCellBelow, getTextConfidence } from '../layout/rowLookup';
import { readAsDigits, readSerialNumber, replaceLookalikes } from './readSerialNumber';

const LABEL_HINT_PATTERN =
  /hmen|rah|rame|fra[mn]|gestell|chassis|\bser|rial|\b(s\/?[il]?n|rh|vin|fin)\b/i;
const WORD_PATTERN = /[A-Za-zÄÖÜäöü]+[ .:;#=/)°®¢-]{0,5}/g;
const MAX_LABEL_LENGTH = 40;

// Each rule matches the end of a normalised label.
const LABEL_RULES = [
  [
    'frame',
    matchAny(
      /(rahmen|gestell|\brahm|\brh) ?(serien ?)?(nummer|n[a-z]?|id|code)$|\b(vin|fin)$/,
      /\b(frame|chassis) (number|num|no|nr|id|sn|s n)$|\b(frame|bike|bicycle) serial( number| no)?$/,
    ),
  ],
  ['bareFrame', /\b(rahmen|frame)$/],
  ['serial', /\b(serien ?(nummer|n[a-z]?)|ser (nr|no)|serial( number| no)?|sn|s [il]?n)$/],
];
const BICYCLE_PATTERN =
  /bike|bicycle|cycle|rad\b|fahrrad|pedelec|velo|\bmtb\b|rahmen|frame|gravel|trekking|hardtail/;
const OTHER_DEVICE_PATTERN = matchAny(
  /akku|batter|motor|drive unit|antrieb|display|ladeger|charger|schloss|schlussel|\b(lock|key)\b|gabel|fork/,
  /\btse\b|kasse|signatur|terminal|transaktion|\b(till|pos|register|gps)\b|computer|tacho|helm/,
);
const EQUIPMENT_PATTERN = / (mit|with|in[ck]l)\b.*/;
const LABEL_WEIGHTS = { frame: 5, bareFrame: 3, serial: 2.5 };
const BELOW_LABEL_WEIGHT = -0.8;
const SECOND_READING_WEIGHT = -1.5;

function findLabels(row) {
  if (!LABEL_HINT_PATTERN.test(row.text)) return [];
  return row.cells.flatMap((cell) =>
    [...cell.text.matchAll(WORD_PATTERN)].flatMap((word) => {
      const labelEnd = word.index + word[0].length;
      const text = cell.text.slice(Math.max(0, labelEnd - MAX_LABEL_LENGTH), labelEnd);
      const kind = classifyLabel(normalizeLabel(text), LABEL_RULES);
      // Without a colon or a number sign, "frame" is more likely an article than a label.
      const isLabel = kind === 'bareFrame' ? /[:#]/.test(word[0]) : kind !== undefined;
      return isLabel ? { kind, row, cell, start: cell.start, end: cell.start + labelEnd } : [];
    }),
  );
}

// A plain serial number belongs to whatever was named last: the bicycle, its battery or the till.
function belongsToBicycle({ row, end }) {
  const rowsAbove = [row.previous, row.previous?.previous, row.previous?.previous?.previous];
  const subject = [row.text.slice(0, end), ...rowsAbove.map((above) => above?.text ?? '')]
    .map((text) => foldText(text).replace(EQUIPMENT_PATTERN, ''))
    .find((text) => BICYCLE_PATTERN.test(text) || OTHER_DEVICE_PATTERN.test(text));
  return subject === undefined ? null : !OTHER_DEVICE_PATTERN.test(subject);
}

function listValueLocations(label) {
  const { row, cell, end } = label;
  const nextCell = row.cells.find((other) => other.end > end);
  const beside = nextCell && {
    row,
    start: Math.max(end, nextCell.start),
    end: nextCell.end,
    weight: 0,
  };
  const below = end === cell.end && findCellBelow(label);
  return [beside, below && { ...below, weight: BELOW_LABEL_WEIGHT }].filter(Boolean);
}

function readCandidates(label) {
  for (const location of listValueLocations(label)) {
    const { row, start, end, weight } = location;
    const printed = readSerialNumber(row.text.slice(start, end).replace(/^\W+/, ''));
    if (!printed) continue;
    const textConfidence = getTextConfidence(location);
    // Text without a confidence may come from a PDF, where every character is certain.
    const readings =
      textConfidence < 1
        ? [replaceLookalikes(printed), printed]
        : [printed, replaceLookalikes(printed)];
    return [...new Set([...readings, readAsDigits(printed)])].map((value, index) => ({
      value,
      score: LABEL_WEIGHTS[label.kind] + weight + index * SECOND_READING_WEIGHT,
      line: row.text,
      textConfidence,
    }));
  }
  return [];
}

/** Returns candidates for the frame number. Only a labelled number counts. */
export function findFrameNumbers(rows, text) {
  const mentionsBicycle = BICYCLE_PATTERN.test(text.toLowerCase());
  return rows
    .flatMap(findLabels)
    .filter((label) => label.kind === 'frame' || (belongsToBicycle(label) ?? mentionsBicycle))
    .flatMap(readCandidates);
}
