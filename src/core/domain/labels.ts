import { foldName } from './names';

/** Makes labels that count up from a stem, passing over those that are taken: "Sungold 1", "Sungold 2". */
export function labelCounter(taken: Iterable<string>): (stem: string, from?: number) => string {
  const used = new Set([...taken].map(foldName));
  const reached = new Map<string, number>();
  return (stem, from = 1) => {
    let number = Math.max(from, reached.get(stem) ?? 0);
    while (used.has(foldName(`${stem}${number}`))) number++;
    reached.set(stem, number);
    used.add(foldName(`${stem}${number}`));
    return `${stem}${number}`;
  };
}

/** What follows the latest of a season's labels when that is a short code: A2 after A1. Otherwise it is empty. */
export function nextLabel(latestFirst: readonly string[]): string {
  const code = /^(\D{0,3})([1-9]\d{0,4})$/.exec(latestFirst[0] ?? '');
  return code ? labelCounter(latestFirst)(code[1]!, Number(code[2])) : '';
}
