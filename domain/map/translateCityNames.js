import { GERMAN_CITY_NAMES } from '../../constants/germanCityNames';

// Smaller namesakes, such as Vienna in Virginia, keep their names.
const MIN_POPULATION = 150_000;

function translateToGerman(town) {
  const germanName = town.population >= MIN_POPULATION && GERMAN_CITY_NAMES[town.name];
  return germanName ? { ...town, name: germanName } : town;
}

export const translateCityNames = (view, language) =>
  language === 'de' ? { ...view, towns: view.towns.map(translateToGerman) } : view;
