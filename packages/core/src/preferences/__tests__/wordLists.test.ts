import { addWord } from "../wordLists";

test("a word is stored with its spacing normalized", () => {
  expect(addWord(["first"], "  São   Paulo ")).toEqual({ words: ["first", "São Paulo"] });
});

test.each([
  ["no letter or digit", [], " ?! ", "Type a name"],
  ["a duplicate in another case", ["Oslo"], "OSLO", "already"],
  ["over 60 characters", [], "a".repeat(61), "60 characters"],
  ["a full list", Array.from({ length: 200 }, (_, index) => `word${index}`), "new", "200 words"],
])("refuses %s", (_name, words, input, expectedMessage) => {
  expect(addWord(words, input).error).toContain(expectedMessage);
});

test("a pasted word is stored without the characters that the server refuses", () => {
  expect(addWord([], "Os\0lo\ud83d")).toEqual({ words: ["Oslo"] });
});
