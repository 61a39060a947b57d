import type { EditorDocument, EditorSegment } from "./document";

export type SearchQuery = { query: string; isWholeWord: boolean };
export type TextRange = { start: number; end: number };
export type Match = TextRange & { segmentId: string };
export type TextPart = { text: string; kind: "plain" | "match" | "activeMatch" };

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

/** Matches literally and ignoring case. Straight and curly apostrophes match each other. */
function createPattern(query: string): RegExp {
  const source = query.replace(/[.*+?^${}()|[\]\\]/g, "\\$&").replace(/['’]/g, "['’]");
  return new RegExp(source, "gi");
}

function isWholeWordRange(text: string, { start, end }: TextRange): boolean {
  return !WORD_CHARACTER.test(text.charAt(start - 1) + text.charAt(end));
}

export function findMatches(segments: EditorSegment[], search: SearchQuery): Match[] {
  if (search.query === "") return [];
  const pattern = createPattern(search.query);
  return segments.flatMap(({ id, text }) =>
    Array.from(text.matchAll(pattern), ({ index, 0: matchedText }) => ({
      segmentId: id,
      start: index,
      end: index + matchedText.length,
    })).filter((match) => !search.isWholeWord || isWholeWordRange(text, match)),
  );
}

/** Replaces `matches`, which are in document order, with `replacement` taken literally. */
export function replaceMatches(
  document: EditorDocument,
  matches: Match[],
  replacement: string,
): EditorDocument {
  if (matches.length === 0) return document;
  const segmentsById = new Map(document.segments.map((segment) => [segment.id, segment]));
  for (const { segmentId, start, end } of [...matches].reverse()) {
    const segment = segmentsById.get(segmentId);
    if (!segment) continue;
    const text = segment.text.slice(0, start) + replacement + segment.text.slice(end);
    segmentsById.set(segmentId, { ...segment, text, edited: true });
  }
  return { ...document, segments: [...segmentsById.values()] };
}

/** Cuts a segment's text at its matches. The match that begins at `activeStart` is the active one. */
export function splitTextAtMatches(
  segment: EditorSegment,
  search: SearchQuery,
  activeStart: number | null,
): TextPart[] {
  const parts: TextPart[] = [];
  let offset = 0;
  for (const { start, end } of findMatches([segment], search)) {
    parts.push(
      { text: segment.text.slice(offset, start), kind: "plain" },
      {
        text: segment.text.slice(start, end),
        kind: start === activeStart ? "activeMatch" : "match",
      },
    );
    offset = end;
  }
  parts.push({ text: segment.text.slice(offset), kind: "plain" });
  return parts.filter(({ text }) => text !== "");
}
