import fc from "fast-check";
import { expect, test } from "vitest";
import { matcherFor, searchText } from "./search";

const finds = (query: string, title: string, summary = "") => matcherFor(query)(searchText({ title, summary }));

test.each([
  ["securite", "Sécurité incendie"],
  ["SÉCURITÉ", "Securite incendie"],
  ["incendie secu", "Sécurité incendie"],
  ["  fire,   safety ", "Safety around fire"],
  ["strasse", "Sicher auf der Straße"],
  ["lodz", "Witamy w Łodzi"],
  ["is guvenligi", "İş Güvenliği"],
  ["dao tao", "Đào tạo"],
  ["ασφαλεια", "ΑΣΦΆΛΕΙΑ"],
  ["email", "E-mail etiquette"],
  ["e-mail", "Email etiquette"],
  ["anti bribery", "Anti-bribery"],
  ["manager's", "A manager’s first week"],
  ["防火", "倉庫の防火対策"],
  ["ＧＤＰＲ", "GDPR basics"],
  ["سلامة", "السَّلامة"],
  ["c++", "C++ for testers"],
  ["", "Anything"],
])("%j finds %j", (query, title) => expect(finds(query, title)).toBe(true));

test.each([
  ["fire drill", "Fire safety"],
  ["c++", "Customer care"],
  [".*", "Fire safety"],
  ["कील", "काल"],
])("%j does not find %j", (query, title) => expect(finds(query, title)).toBe(false));

test("words may come from the title and the summary at once", () => {
  expect(finds("minutes fire", "Fire safety", "The first two minutes.")).toBe(true);
});

test("any of a title's words find it, in any order", () => {
  const titleAndSome = fc
    .array(fc.string({ unit: "grapheme", minLength: 1, maxLength: 8 }), { minLength: 1, maxLength: 6 })
    .chain((words) => fc.tuple(fc.constant(words), fc.shuffledSubarray(words)));
  fc.assert(fc.property(titleAndSome, ([words, typed]) => finds(typed.join(" "), words.join(" "))));
});

test("typing more never finds more", () => {
  const text = fc.string({ unit: fc.constantFrom(..."aeéEß s-'"), maxLength: 8 });
  fc.assert(fc.property(text, text, text, (title, typed, more) => !finds(typed + more, title) || finds(typed, title)));
});
