import { describeList, joinSentences } from '../sentences';
import type { TraitMapping } from '../traitImporter';
import type { TraitRow } from '../traitRow';

const MAIN_FOOD_MIN_PERCENT = 60;
const REGULAR_FOOD_MIN_PERCENT = 20;
/** The certainty codes of values that were assigned from the genus or family. */
const INFERRED_CODES = ['D1', 'D2'];

const FOOD_BY_COLUMN = {
  'Diet-Inv': 'invertebrates',
  'Diet-Vend': 'mammals or birds',
  'Diet-Vect': 'reptiles or amphibians',
  'Diet-Vfish': 'fish',
  'Diet-Vunk': 'vertebrates of various kinds',
  'Diet-Scav': 'carrion',
  'Diet-Fruit': 'fruit',
  'Diet-Nect': 'nectar or sap',
  'Diet-Seed': 'seeds',
  'Diet-PlantO': 'plants',
};

function describeDiet(row: TraitRow): string | undefined {
  const shares = Object.entries(FOOD_BY_COLUMN)
    .map(([column, food]) => ({ food, percent: row.getNumber(column) ?? 0 }))
    .filter(({ percent }) => percent > 0)
    .sort((left, right) => right.percent - left.percent);
  const foods = shares.map(({ food }) => food);
  const hasMainFood =
    foods.length > 1 && shares.some(({ percent }) => percent >= MAIN_FOOD_MIN_PERCENT);
  const regularFoodCount = shares.filter(
    ({ percent }) => percent >= REGULAR_FOOD_MIN_PERCENT,
  ).length;
  const leadingCount = hasMainFood ? 1 : regularFoodCount || foods.length;
  return joinSentences(
    describeList(hasMainFood ? 'It eats mostly' : 'It eats', foods.slice(0, leadingCount)),
    describeList('It also eats some', foods.slice(leadingCount)),
  );
}

function describeActivity(row: TraitRow): string | undefined {
  const isBird = row.getText('Nocturnal') !== '';
  if (isBird) {
    return `It is mainly active ${row.isFlagSet('Nocturnal') ? 'at night' : 'by day'}.`;
  }
  const times = row.listFlaggedPhrases({
    'Activity-Diurnal': 'by day',
    'Activity-Crepuscular': 'at twilight',
    'Activity-Nocturnal': 'at night',
  });
  const isInferred = row.isOneOf('Activity-Certainty', ...INFERRED_CODES);
  return isInferred ? undefined : describeList('It is active', times);
}

/** Covers both BirdFuncDat.txt and MamFuncDat.txt. */
export const eltonTraitsMapping: TraitMapping = {
  formatName: 'EltonTraits',
  sourceId: 'eltontraits',
  requiredColumns: [
    'Scientific',
    'Diet-Certainty',
    'BodyMass-SpecLevel',
    ...Object.keys(FOOD_BY_COLUMN),
  ],
  getScientificName: (row) => row.getText('Scientific'),
  getCommonName: (row) => row.getText('English'),
  getSkipReason: (row) =>
    row.isOneOf('Record-Comment', 'DataFromSplit') ? 'values copied from a relative' : undefined,
  getValues: (row) => {
    const isWeightMeasured =
      row.isFlagSet('BodyMass-SpecLevel') &&
      !row.isOneOf('BodyMass-Source', 'GenAvg', 'PrimScale') &&
      !/copied|(genus|family) average/i.test(row.getText('BodyMass-Comment'));
    return {
      adultWeight: isWeightMeasured ? row.getNumber('BodyMass-Value') : undefined,
      diet: row.isOneOf('Diet-Certainty', 'A', 'B', 'ABC') ? describeDiet(row) : undefined,
      activity: describeActivity(row),
    };
  },
};
