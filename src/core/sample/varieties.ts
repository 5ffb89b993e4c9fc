import type { FieldsOf } from '../store/tables';

type Traits = Pick<FieldsOf<'variety'>, 'name' | 'fruitColor' | 'fruitType'>;

/** Well-known varieties, with a plausible fruit weight in grams and days from transplant to first fruit. */
export const SAMPLE_VARIETIES: (Traits & { fruitG: number; days: number })[] = (
  [
    ['Brandywine', 'pink', 'beefsteak', 380, 82],
    ['Sungold', 'orange', 'cherry', 11, 57],
    ['Cherokee Purple', 'purple', 'beefsteak', 310, 76],
    ['San Marzano', 'red', 'paste', 85, 78],
    ['Green Zebra', 'green', 'slicer', 95, 74],
    ['Black Krim', 'black', 'beefsteak', 270, 75],
    ['Kellogg’s Breakfast', 'orange', 'beefsteak', 440, 84],
    ['Stupice', 'red', 'slicer', 55, 58],
    ['Yellow Pear', 'yellow', 'cherry', 15, 70],
    ['Amish Paste', 'red', 'paste', 190, 80],
    ['Black Cherry', 'purple', 'cherry', 19, 65],
    ['Striped German', 'striped', 'beefsteak', 460, 85],
    ['Jaune Flamme', 'orange', 'slicer', 70, 66],
    ['Mortgage Lifter', 'pink', 'beefsteak', 480, 83],
    ['Great White', 'white', 'beefsteak', 350, 82],
    ['Early Girl', 'red', 'slicer', 130, 56],
    ['Opalka', 'red', 'paste', 140, 79],
    ['Paul Robeson', 'black', 'slicer', 210, 77],
    ['Tigerella', 'striped', 'slicer', 75, 62],
    ['Sweet Million', 'red', 'cherry', 13, 63],
  ] as const
).map(([name, fruitColor, fruitType, fruitG, days]) => ({ name, fruitColor, fruitType, fruitG, days }));
