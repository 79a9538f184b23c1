/** One word of a query. */
export interface Term {
  word: string;
  /** The whole words that the term matches: `word`, its synonyms and its typo corrections. */
  spellings: string[];
  /** Whether the term also matches longer words, as the word being typed does. */
  isPrefix: boolean;
}

export function matchesWholeWord(term: Term, word: string | undefined): boolean {
  return word !== undefined && term.spellings.includes(word);
}

export function matchesWord(term: Term, word: string): boolean {
  return matchesWholeWord(term, word) || (term.isPrefix && word.startsWith(term.word));
}

export function matchesWholeName(terms: Term[], words: string[]): boolean {
  return (
    terms.length === words.length &&
    terms.every((term, index) => matchesWholeWord(term, words[index]))
  );
}
