/** A browser's speech recognition may send the sound to a server, so on the web a clip is only recorded. */
export async function canDictate(): Promise<boolean> {
  return false;
}
