/** A run of caption text. The spans of a caption concatenate to its text. */
export interface TextSpan {
  text: string;
  isHighlighted: boolean;
}

/** An occurrence of a listed word or phrase; `start` and `end` are half-open string indexes. */
export interface WordMatch {
  word: string;
  start: number;
  end: number;
}

interface Token {
  key: string;
  start: number;
  end: number;
}

const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;

/** Ignores case, accents and a possessive ending, so that "Zoë" matches "zoe's". */
function getTokenKey(token: string): string {
  const unaccented = token.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
  return unaccented.toLowerCase().replace(/’/g, "'").replace(/'s$/, "");
}

function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    key: getTokenKey(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns whole-word occurrences of `words` in order. Where entries overlap, the longest wins. */
export function findWords(text: string, words: readonly string[]): WordMatch[] {
  if (words.length === 0) return [];
  const phrases = words
    .map((word) => ({ word, keys: tokenize(word).map((token) => token.key) }))
    .filter(({ keys }) => keys.length > 0)
    .sort((a, b) => b.keys.length - a.keys.length);

  const tokens = tokenize(text);
  const matches: WordMatch[] = [];
  tokens.forEach((token, index) => {
    if (token.start < (matches.at(-1)?.end ?? 0)) return;
    const phrase = phrases.find(({ keys }) =>
      keys.every((key, offset) => tokens[index + offset]?.key === key),
    );
    const lastToken = phrase && tokens[index + phrase.keys.length - 1];
    if (lastToken) matches.push({ word: phrase.word, start: token.start, end: lastToken.end });
  });
  return matches;
}

export function createSpans(text: string, matches: readonly WordMatch[]): TextSpan[] {
  const spans: TextSpan[] = [];
  let index = 0;
  for (const { start, end } of matches) {
    spans.push({ text: text.slice(index, start), isHighlighted: false });
    spans.push({ text: text.slice(start, end), isHighlighted: true });
    index = end;
  }
  spans.push({ text: text.slice(index), isHighlighted: false });
  return spans.filter((span) => span.text !== "");
}
