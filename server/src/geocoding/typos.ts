import { distance } from 'fastest-levenshtein';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** A shorter word is one edit away from too many others. */
export const MIN_TYPO_WORD_LENGTH = 4;

/** Lists the strings one deletion, transposition, substitution or insertion away from `word`. */
export function listSingleEdits(word: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.push(head + letter + tail.slice(1), head + letter + tail);
    }
  }
  return edits;
}

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** Levenshtein distance counts a transposition as two edits; here it is one. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  const editCount = distance(first, second);
  return editCount <= 1 || (editCount === 2 && sortLetters(first) === sortLetters(second));
}

/** Merges the spellings that sound alike in Portuguese: "xapeco" and "chapeco" share a key. */
export function createPhoneticKey(foldedText: string): string {
  return foldedText
    .replace(/[cs]h/g, 'x')
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/qu(?=[ei])|k/g, 'c')
    .replace(/y/g, 'i')
    .replace(/h/g, '')
    .replace(/(.)\1/g, '$1');
}
