import { wordsOf } from './cells';
import { unitOfWord, unitsIn } from './number-cells';
import type { Cell, Role } from './types';

const anyOf = (words: string): RegExp => new RegExp(`(?:^| )(?:${words.split(' ').join('|')})(?: |$)`);

/** The first that matches a header decides, so "heaviest fruit" is not a count, nor "date planted" a number of plants. */
const ROLE_WORDS: [Role, RegExp][] = [
  [
    'ignore',
    anyOf(
      'price cost value worth cumulative running ytd avg average mean per exact rain rainfall temp temperature week weekday time brix rating score percent days dtm row.number to.date so.far',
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
  [
    'plants',
    /(?:count|number|no|num|qty|many) (?:of )?(?:seeds )?(?:plants|planted|seedlings)|^(?:plants|seedlings|plant count)$/,
  ],
  ['variety', anyOf('variety varieties cultivar sorte variete variedad varieta ras сорт')],
  ['crop', anyOf('crops? vegetables? veg veggies? produce species gemuse kultur legume cultivo gewas')],
  ['fruit', anyOf('fruits? tomatoes pieces pcs anzahl stuck fruchte nombre cantidad aantal штук')],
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
    (!role || ['fruit', 'quantity', 'variety', 'crop', 'plant', 'region', 'day'].includes(role));
  return weighs ? 'weight' : role;
}

const MEASURE =
  /^(?:weights?|wt|mass|yield|amount|count|number|no|qty|quantity|fruits?|gewicht|anzahl|poids|peso|harvest|harvested|picked|total|in|of)$/;

/** A header less its unit and measure: "Sungold" of "Sungold (g)" or "Sungold count", and nothing of "Weight in lb". */
export function nameInHeader(header: Cell | undefined): string {
  const isMeasure = (part: string): boolean => {
    const words = wordsOf(part);
    return words
      ? words.split(' ').every((word) => MEASURE.test(word) || unitOfWord(word))
      : !/\d/.test(part);
  };
  const parts = String(header ?? '')
    .trim()
    .split(/(?=[([])|[\s_]+/);
  while (parts.length > 0 && isMeasure(parts[parts.length - 1]!)) parts.pop();
  return parts.join(' ').replace(/[,:]$/, '');
}

const TOMATO = /tomat(?!ill)|tomaat|pomodor|pomidor|помидор|томат|^toms?$/;
const OTHER_CROP = anyOf(
  'tomatillos? peppers? chil+i(?:es)? chiles? jalapenos? beans? peas cucumbers? cukes squash zucchinis? courgettes? lettuces? kale chard spinach carrots? beets beetroot radish(?:es)? onions? garlic potatoe?s? eggplants? aubergines? basil herbs? pumpkins? corn broccoli cabbages? (?:straw|rasp|blue|black)berries melons? okra leeks? apples eggs rhubarb arugula rocket fennel mint dill parsley cilantro kohlrabi turnips? celery cauliflower asparagus collards greens watermelons? cantaloupes? edamame scallions shallots gurken? bohnen',
);

export const isTomato = (cell: Cell | undefined): boolean => TOMATO.test(wordsOf(cell));
export const isCrop = (cell: Cell | undefined): boolean => isTomato(cell) || OTHER_CROP.test(wordsOf(cell));

/** Whether a cell is a crop's name and little else, as "Peppers" is and "Red Pepper Surprise" isn't. */
export const namesCrop = (cell: Cell | undefined): boolean => {
  const words = wordsOf(cell).split(' ');
  return words.length <= 2 && isCrop(words[words.length - 1]);
};

/** The variety in a crop's name: "Sungold" of "Tomato - Sungold" or "Sungold tomatoes". */
export function varietyInCrop(crop: string): string {
  if (!isTomato(crop)) return crop;
  return crop
    .replace(/(?:tomat|tomaat|pomodor|pomidor|помидор|томат)\p{L}*|^toms?$/iu, '')
    .replace(/^[\s,:;/(–—'"-]+|[\s,:;/()–—'"-]+$/g, '');
}

const TOTAL = anyOf('(?:sub)?totals? sums? summe gesamt totaal totale итого всего average avg');

export const isTotalLabel = (cell: Cell | undefined): boolean => TOTAL.test(wordsOf(cell));
