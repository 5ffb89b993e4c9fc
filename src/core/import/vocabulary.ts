import { textOf, wordsOf } from './cells';
import { unitOfWord, unitsIn } from './number-cells';
import type { Cell, Role, Unit } from './types';

const anyOf = (words: string): RegExp => new RegExp(`(?:^| )(?:${words.split(' ').join('|')})(?: |$)`);

/** Figures that are worked out from harvests, or that describe something else. */
const DERIVED =
  'price cost cumulative cumul running ytd avg average mean per(?!.(?:day|week|harvest|pick)) each percent to.date so.far smallest lightest';

/** The first that matches a header decides, so "heaviest fruit" is not a count, nor "date planted" a number of plants. */
const ROLE_WORDS: [Role, RegExp][] = [
  [
    'ignore',
    anyOf(
      `${DERIVED} value worth exact rain rainfall temp temperature weather brix rating score dtm row.number size colou?r spacing germinat[a-z]+ pack(?:et)?.weight cracked split rotten damaged lost (?:picked|harvested|packed|logged|entered).by picker who initials your.name`,
    ),
  ],
  ['heaviest', anyOf('heaviest largest biggest max schwerste')],
  ['packed', anyOf('packed packaged')],
  ['date', anyOf('date dates datum fecha data dato дата when timestamp acquired')],
  [
    'notes',
    anyOf(
      'notes? comments? remarks? status observations? notiz notizen bemerkung(?:en)? kommentar notas remarques? заметки',
    ),
  ],
  ['unit', /^(?:weight )?(?:units?|uom|einheit|unite|unidad)(?: of measure)?$/],
  ['weight', anyOf('weights? wt wgt mass weighed gewicht poids peso vikt вес')],
  ['ignore', /^(?!.*(?:fruit|tomato|picked).* week)(?:.* )?(?:week|wk|weekday|time|days)(?: |$)/],
  [
    'plants',
    /(?:count|number|no|num|qty|many) (?:of )?(?:seeds )?(?:plants|planted|seedlings)|^(?:plants|seedlings|plant count)$/,
  ],
  ['variety', anyOf('variety varieties cultivar sorte variete variedad varieta ras сорт')],
  ['crop', anyOf('crops? vegetables? veg veggies? produce species gemuse kultur legume cultivo gewas')],
  ['fruit', anyOf('fruits? tomatoes pieces pcs anzahl stuck nb fruchte nombre cantidad aantal штук')],
  ['region', anyOf('region beds? plot location place area where garden row zone beet standort')],
  ['plant', anyOf('plant label tag pflanze')],
  ['vendor', anyOf('vendor supplier company seller shop store brand')],
  ['source', anyOf('source origin')],
  ['quantity', anyOf('quantity qty count number num no many seeds packets menge количество')],
  ['year', /^(?:year|season|jahr|annee|ano)$/],
  ['month', /^(?:month|monat|mois|mes)$/],
  ['day', /^day$/],
  ['weight', anyOf('yield amount ertrag')],
  ['variety', /^(?:(?:tomato )?(?:name|type|kind)|tomato|item|what|description)$/],
];

/** What a column's header says that it holds. One that names only a unit holds weights. */
export function roleOfHeader(header: Cell | undefined): Role | undefined {
  const words = wordsOf(header);
  const role = ROLE_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
  const weighs =
    unitsIn(words).length > 0 &&
    (!role ||
      (role === 'ignore' && /^(?:\S+ )?(?:this|for the) week\b/.test(words)) ||
      ['fruit', 'quantity', 'variety', 'crop', 'plant', 'region', 'day'].includes(role));
  return weighs ? 'weight' : role;
}

/** Whether a cell can be nothing but the heading of a table's dates or names. */
export const isKeyHeader = (cell: Cell | undefined): boolean =>
  /^(?:(?:harvest )?date|datum|fecha|variety|cultivar|sorte)$/.test(wordsOf(cell));

const COUNT = anyOf('counts? number no qty quantity fruits? pieces? pcs each ea items? anzahl');
const MEASURE = anyOf(
  'weights? wt mass yield amount net gewicht poids peso harvest harvested picked total in of and',
);

const isMeasureWord = (word: string): boolean =>
  MEASURE.test(word) || COUNT.test(word) || Boolean(unitOfWord(word));

/** Whether a cell says only what is measured, as "Count" and "Weight (lb)" do. */
export function isMeasure(cell: Cell | undefined): boolean {
  const words = wordsOf(cell);
  return words !== '' && !/\d/.test(textOf(cell)) && words.split(' ').every(isMeasureWord);
}

/** As `isMeasure`, but also for "Number of tomatoes" and "Tomato weight". */
export const isPlainMeasure = (header: string): boolean =>
  isMeasure(
    header.replace(/\btomato(?:es)?\b/i, 'fruit').replace(/\b(?:this|per|for the) (?:day|week)\b/i, ''),
  );

/** The one unit that some words name, or else whether they speak of a count. */
export function measureOf(cell: Cell | undefined): Unit | 'count' | undefined {
  const words = wordsOf(cell);
  const units = unitsIn(words);
  if (units.length > 0) return units.length === 1 ? units[0] : undefined;
  return (COUNT.test(words) && roleOfHeader(words) !== 'weight') || isPlainTomato(words)
    ? 'count'
    : undefined;
}

/** Parts "Sungold (g)" or "Count Sungold" into a name and a measure. "Weight in lb" has no name. */
export function splitHeader(header: Cell | undefined): { name: string; measure: string } {
  const parts = textOf(header).split(/(?=[([])|[\s_]+/);
  const measures: string[] = [];
  const isSpare = (part: string): boolean => isMeasure(part) || !/[\p{L}\d]/u.test(part);
  while (parts.length > 0 && isSpare(parts[parts.length - 1]!)) measures.unshift(parts.pop()!);
  if (/^(?:count|number|weight|wt|qty|#|k?g|grams|lbs?|oz):?$/i.test(parts[0] ?? ''))
    while (isSpare(parts[0]!)) measures.push(parts.shift()!);
  return { name: parts.join(' ').replace(/[,:]$/, ''), measure: measures.join(' ') };
}

const NEVER_A_NAME = anyOf(`${DERIVED} heaviest largest biggest rainfall temp temperature humidity`);
const NO_NAME_ALONE = anyOf(
  'value worth rain week wk weekday time brix rating score days? daily weekly all combined overall high low hi lo min max mm inches f c water watered sold kept given away donated eaten culls? waste cracked split rotten damaged lost beds? row plot plants year month id',
);

/** Whether a column among those of varieties is something else, as "Rain (mm)" is and "Purple Rain" isn't. */
export function isAside(header: Cell | undefined): boolean {
  const words = wordsOf(header);
  const own = words.split(' ').filter((word) => !isMeasureWord(word));
  // "Bed 1" and "Row 2" are where the figures come from.
  const isPlace = /^(?:bed|row|plot) ?#?\d/i.test(textOf(header));
  return (
    NEVER_A_NAME.test(words) || (!isPlace && own.length > 0 && own.every((word) => NO_NAME_ALONE.test(word)))
  );
}

const TOMATO_WORD = 't[oa]m[ao]t(?!il)|tomaat|pomodor|pomidor|помидор|томат|\\btoms\\b|^tom$';
const TOMATO = new RegExp(`^(?!.*(?:husk|tree) tomato).*(?:${TOMATO_WORD})`);
const TOMATO_IN_NAME = new RegExp(`(?:ji)?(?:${TOMATO_WORD})\\p{L}*`, 'iu');
const TOMATO_TYPE =
  /^(?:cherry|grape|plum|paste|roma|beefsteak|slicer|slicing|salad|saladette|heirloom|hybrid|dwarf|(?:in)?determinate)$|^(?:pastes|romas|beefsteaks|slicers|heirlooms|hybrids|dwarfs)$/;
const OTHER_CROP = anyOf(
  'tomatil+os? parsnips? rutabagas? swedes? sorrel chives thyme sage oregano artichokes? sprouts choy endive chicory radicchio celeriac marrows? capsicums? figs pears peaches plums grapes cherries currants gooseberries berries flowers peppers? chil+i(?:es)? chiles? jalapenos? beans? peas cucumbers? cukes squash zucchinis? courgettes? lettuces? kale chard spinach carrots? beets beetroot radish(?:es)? onions? garlic potatoe?s? eggplants? aubergines? basil herbs? pumpkins? corn broccoli cabbages? (?:straw|rasp|blue|black)berries melons? okra leeks? apples eggs rhubarb arugula rocket fennel mint dill parsley cilantro kohlrabi turnips? celery cauliflower asparagus collards greens watermelons? cantaloupes? edamame scallions shallots gurken? bohnen',
);

export const isTomato = (cell: Cell | undefined): boolean => TOMATO.test(wordsOf(cell));
export const isPlainTomato = (cell: Cell | undefined): boolean => /^tomato(?:e?s)?$/.test(wordsOf(cell));
export const isTomatoType = (cell: Cell | undefined): boolean => TOMATO_TYPE.test(wordsOf(cell));
export const isCrop = (cell: Cell | undefined): boolean => isTomato(cell) || OTHER_CROP.test(wordsOf(cell));

/** Whether a cell is a crop's name and little else, as "Peppers" and "Pepper - Bell" are and "Red Pepper Surprise" isn't. */
export const namesCrop = (cell: Cell | undefined): boolean => {
  const words = wordsOf(textOf(cell).split(/ [-–—] |[,:(]/)[0]).split(' ');
  return words.length <= 2 && isCrop(words[words.length - 1]);
};

const CROP_KIND = anyOf(
  'sweet hot bell chili green red bush pole runner snap snow summer winter swiss spring brussels bok',
);

/** Whether a line of its own heads a crop's rows, as "Hot peppers" does and "Pulled beans" doesn't. */
export function isCropHeading(words: string): boolean {
  const [first] = words.split(' ');
  return namesCrop(words) && (first === words || CROP_KIND.test(first!) || isTomatoType(first));
}

/** The variety in a crop's name: "Sungold" of "Tomato - Sungold" or "Sungold tomatoes". */
export function varietyInCrop(crop: string): string {
  if (!isTomato(crop)) return crop;
  return crop.replace(TOMATO_IN_NAME, '').replace(/^[\s,:;/(–—'"-]+|[\s,:;/()–—'"-]+$/g, '');
}

const TOTAL = anyOf('(?:sub)?totals? ^sums? summe gesamt totaal totale итого всего average avg');

export const isTotalLabel = (cell: Cell | undefined): boolean => TOTAL.test(wordsOf(cell));

/** A label that marks a total only if the figures beside it add up. */
export const meansAll = (cell: Cell | undefined): boolean =>
  /^(?:all(?: varieties| tomatoes| crops| plants)?|overall|combined|season|ytd|so far)$/.test(wordsOf(cell));
