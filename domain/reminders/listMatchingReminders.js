import { containsWords } from '../containsWords';
import { countDaysBetween } from '../dates';
import { foldText } from '../text';

// An older entry fills in the history, and says nothing about what is due now.
const MAX_SERVICE_AGE_DAYS = 90;

// English and German, whatever the app's language. German stems also match inside compounds.
const TITLE_PATTERNS = {
  inspection: /inspe[ck]t|\bservice\b|\bcheck-?up|wartung|durchsicht/,
  repair: /\brepair|reparatur|reparier/,
  tyres: /\bt[iy]res?\b|reifen|mantel/,
  chain: /\bchains?\b|kette/,
  brakes: /\bbrak(e|ing)|brems/,
  battery: /batter(y|ie)|akku/,
};

// The title suggests a type only if the reminder has no `serviceType`.
const matchesType = ({ serviceType, title }, type) =>
  serviceType ? serviceType === type : TITLE_PATTERNS[type]?.test(foldText(title));

const matchesService = (reminder, { type, notes }) =>
  matchesType(reminder, type) || (notes && containsWords(notes, reminder.title));

/** Lists the bike's open reminders that have a recent service's type, or whose title its notes name. */
export function listMatchingReminders(reminders, service, today) {
  if (countDaysBetween(service.date, today) > MAX_SERVICE_AGE_DAYS) return [];
  return reminders.filter(
    (reminder) =>
      reminder.bikeId === service.bikeId &&
      reminder.state === 'open' &&
      matchesService(reminder, service),
  );
}
