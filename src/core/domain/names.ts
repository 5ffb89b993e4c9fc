/** A name as it is stored: as typed, less stray spaces. */
export function tidyName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The key that names are compared and searched by. SQLite folds only ASCII, so it is made here. */
export function foldName(name: string): string {
  return (
    tidyName(name.replace(/[‘’ʼ`´]/g, "'").normalize('NFKC'))
      // Through upper case, so that "ß" meets "SS".
      .toUpperCase()
      .toLowerCase()
      .replace(/ς/g, 'σ')
  );
}

/** Orders names as people do when compared as plain text: A2 before A10, and É beside E. */
export function sortKey(name: string): string {
  return foldName(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function compareNames(a: string, b: string): number {
  return compareText(sortKey(a), sortKey(b));
}
