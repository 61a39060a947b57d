import { createTestSegments, createTestTranscript } from "../../testing";
import { createDocument } from "../document";
import { findMatches, replaceMatches, splitTextAtMatches } from "../search";

function replaceAll(text: string, query: string, replacement: string, isWholeWord = false) {
  const source = createDocument(
    createTestTranscript({ segments: createTestSegments([["A", text]]) }),
  );
  const matches = findMatches(source.segments, { query, isWholeWord });
  return replaceMatches(source, matches, replacement).segments[0]?.text;
}

test("matches ignoring case", () => {
  expect(replaceAll("Éric and éric", "ÉRIC", "Erik")).toBe("Erik and Erik");
});

test("takes the query and the replacement literally", () => {
  expect(replaceAll("a.c (abc)", "a.c (", "$& [")).toBe("$& [abc)");
});

test("matches the curly apostrophe of a phone keyboard to a straight one", () => {
  expect(replaceAll("It's here", "it’s", "It is")).toBe("It is here");
});

test("skips matches inside a word when whole words are asked for", () => {
  expect(replaceAll("Ann, planning, Année", "ann", "Anne", true)).toBe("Anne, planning, Année");
});

test("cuts text into plain parts, matches and the active match", () => {
  const [segment] = createTestSegments([["A", "no, No"]]);
  expect(splitTextAtMatches(segment!, { query: "no", isWholeWord: false }, 4)).toEqual([
    { text: "no", kind: "match" },
    { text: ", ", kind: "plain" },
    { text: "No", kind: "activeMatch" },
  ]);
});
