import { foldText } from '../text';

// English and German, whatever the app's language. German stems also match inside compounds.
const TITLE_PATTERNS = {
  inspection: /inspe[ck]t|\bservice\b|\bcheck-?up|wartung|durchsicht/,
  repair: /\brepair|reparatur|reparier/,
  tyres: /\bt[iy]res?\b|reifen|mantel/,
  chain: /\bchains?\b|kette/,
  brakes: /\bbrak(e|ing)|brems/,
  battery: /batter(y|ie)|akku/,
};

const toWordSequence = (text) =>
  ` ${foldText(text)
    .replace(/[\s.,;:!?()/-]+/g, ' ')
    .trim()} `;

/** True if the reminder names the service's type, or the service's notes name its title. */
export function matchesService({ serviceType, title }, { type, notes }) {
  return Boolean(
    serviceType === type ||
    TITLE_PATTERNS[type]?.test(foldText(title)) ||
    (notes && toWordSequence(notes).includes(toWordSequence(title))),
  );
}
