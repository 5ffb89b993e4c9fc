import { labelCounter } from './labels';
import { foldName, tidyName } from './names';
import { refuse } from './refusal';

const MOST_AT_ONCE = 1000;

/** "6 x Sungold" or "Sungold x 6". A bare number is part of a name, as in "Sweet 100" or "42 Days". */
function readItem(item: string, each: number): { varietyName: string; count: number } {
  const { count, name } =
    (/^(?<count>\d+) ?[x×] (?<name>.+)$/i.exec(item) ?? /^(?<name>.+) [x×] ?(?<count>\d+)$/i.exec(item))
      ?.groups ?? {};
  return name ? { varietyName: name, count: Number(count) } : { varietyName: item, count: each };
}

export interface PlantList {
  /** Varieties, a line each or with commas between them. Bullets and numbering are passed over. */
  list: string;
  /** How many plants of each variety that gives no count of its own. */
  each: number | null;
  /** Labels count up from it: B1, B2. When it is empty, they count up from the variety's name. */
  labelPrefix: string;
}

/** The plants that a pasted list asks for, with labels that none of `takenLabels` has. Throws `Refused`. */
export function plantsFromList(
  { list, each, labelPrefix }: PlantList,
  takenLabels: readonly string[],
): { label: string; varietyName: string }[] {
  if (each === null || !Number.isInteger(each) || each < 1) refuse('Enter a whole number, 1 or more', 'each');
  const items = list
    .split(/[\r\n,;]+/)
    .map((item) => tidyName(item).replace(/^(?:[-*•–]|\d+[.)](?= )) ?/, ''))
    .filter(Boolean)
    .map((item) => readItem(item, each));
  const total = items.reduce((sum, item) => sum + item.count, 0);
  if (total === 0) refuse('List at least one variety', 'list');
  if (total > MOST_AT_ONCE) refuse('Add up to 1,000 plants at a time', 'list');

  const nextLabel = labelCounter(takenLabels);
  const spellings = new Map<string, string>();
  return items.flatMap(({ varietyName: typed, count }) => {
    const varietyName = spellings.get(foldName(typed)) ?? typed;
    spellings.set(foldName(typed), varietyName);
    const stem = labelPrefix.trim() ? labelPrefix.trimStart() : `${varietyName} `;
    return Array.from({ length: count }, () => ({ label: nextLabel(stem), varietyName }));
  });
}
