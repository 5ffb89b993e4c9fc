/** react-native-web announces nothing. A browser without `ariaNotify` still reads the status and alert regions. */
export function announce(message: string): void {
  (document as { ariaNotify?: (words: string) => void }).ariaNotify?.(message);
}
