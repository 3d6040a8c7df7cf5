import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { readText } from "./text";

const listWith = (name: string) => `email,name\nann@example.com,Ann\nb@example.com,${name}\n`;

const names = [
  ["windows-1250", "Jiří Dvořák"],
  ["windows-1250", "Petr Kučera"],
  ["windows-1250", "Eva Němcová"],
  ["windows-1250", "Łukasz Nowak"],
  ["windows-1250", "Lech Wałęsa"],
  ["windows-1250", "Jan Urbański"],
  ["windows-1250", "Erdős Pál"],
  ["windows-1250", "Szűcs Anna"],
  ["windows-1250", "Ana Petrović"],
  ["windows-1250", "Călin Pop"],
  ["windows-1250", "Petrică Ionescu"],
  ["windows-1251", "Иван Петров"],
  ["windows-1251", "Ян Ли"],
  ["windows-1252", "Þórður Ólafsson"],
  ["windows-1253", "Γιώργος"],
  ["windows-1254", "Ayşe Yılmaz"],
  ["windows-1255", "דוד כהן"],
  ["windows-1256", "محمد علي"],
  ["windows-1257", "Jānis Bērziņš"],
  ["macintosh", "José Ortega"],
  ["macintosh", "Hans Müller"],
  ["macintosh", "Françoise Roy"],
  ["macintosh", "Jan Kröger"],
  ["macintosh", "Ana Patiño"],
  ["macintosh", "Anaëlle Roy"],
  ["macintosh", "Pacôme Roy"],
  ["shift_jis", "山田 太郎"],
  ["gbk", "王小明"],
  ["big5", "陳大文"],
  ["euc-kr", "김민수"],
];

test.each(names)("%s text that holds %s is refused until its encoding is named", (encoding, name) => {
  const bytes = iconv.encode(listWith(name), encoding);
  expect(() => readText(bytes)).toThrow(
    expect.objectContaining({ line: 3, message: expect.stringMatching(/not UTF-8.*CSV UTF-8.*--encoding/) }),
  );
  expect(readText(bytes, encoding)).toEqual({ text: listWith(name) });
});

test.each(names)("Unicode is known by its bytes, even if %s is named: %s", (codePage, name) => {
  for (const encoding of ["utf8", "utf16le", "utf16be"]) {
    for (const addBOM of [true, false]) {
      expect(readText(iconv.encode(listWith(name), encoding, { addBOM }), codePage)).toEqual({ text: listWith(name) });
    }
  }
});

test.each(["utf16le", "utf16be"])("%s with hardly any ASCII keeps its byte order", (encoding) => {
  const text = 'Языковой стандарт должен иметь форму <язык> или <язык>–<территория>. Например, "0" или "1". {=A ~B}';
  expect(readText(iconv.encode(` ${text}`, encoding, { addBOM: true })).text).toBe(` ${text}`);
});

test.each([
  "José Müller, Zoë O’Neil, Françoise Lefèvre, Søren Røed",
  "João Conceição Simões, Inês Sá, Mª Jesús Muñoz, Gal·la Agnès, Niccolò Calì",
  "A irmã e a mãe veem o ecrã de manhãzinha: Ivã, Magalhães, Ãngela, NÃO, cãibra, maçãs",
  "Åsa Jääskeläinen, René Éluard, Benoît Lecœur, Jürgen Groß, Miloš Novák",
  "It costs £5, or €6 – don’t pay more… Say “stop” at 5 °C, ½ a cup, 10 m³ or 5 µm. © Acme®",
  "« Où est la clé créée en août ? Dîner à Nîmes, connaître l’île. » ¿Qué pasó? ¡Sí! „Größe“ – è così, perché può",
])("Western text needs no option: %s", (text) => {
  expect(readText(iconv.encode(text, "windows-1252")).text).toBe(text);
});

test("the letters that were taken for Western are shown", () => {
  expect(readText(iconv.encode(listWith("Søren Müller"), "windows-1252")).codePageNote).toEqual({
    line: 3,
    reason: expect.stringContaining("gives ø ü."),
  });
});

test("UTF-8 with a line pasted in from Windows is refused", () => {
  const bytes = Buffer.concat([Buffer.from(listWith("José")), iconv.encode("c@example.com,Zoë\n", "windows-1252")]);
  expect(() => readText(bytes)).toThrow("not UTF-8");
});

test("bytes that the named encoding lacks are refused", () => {
  expect(() => readText(iconv.encode(listWith("José,"), "windows-1252"), "euc-kr")).toThrow("as euc-kr this line");
});

test("a stray NUL is dropped", () => {
  const rest = listWith("José").repeat(20);
  expect(readText(Buffer.from(listWith("Bo\0") + rest)).text).toBe(listWith("Bo") + rest);
});
