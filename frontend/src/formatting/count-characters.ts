/** Counts the code points of `text` without its outer white space, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
