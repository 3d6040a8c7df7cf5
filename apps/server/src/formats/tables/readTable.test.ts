import iconv from "iconv-lite";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { readTable } from "./readTable";

const layout = {
  columns: { email: ["e-mail address"], name: [], role: [] },
  required: ["email" as const, "name" as const],
  maxRows: 3,
};
const read = (text: string, encoding = "utf8") => readTable(iconv.encode(text, encoding), layout);
const cells = { email: "jo@example.com", name: "José O’Brien" };

test.each([",", ";", "\t", "|"])("cells are split at %j", async (separator) => {
  const table = await read(`email${separator}name\n${cells.email}${separator}${cells.name}\n`);
  expect(table).toEqual({ headerLine: 1, rows: [{ line: 2, cells }], notes: [] });
});

test.each(["utf8", "utf16le", "utf16be", "windows-1252"])("a file saved as %s reads the same", async (encoding) => {
  const bytes = iconv.encode(`email,name\r\n${cells.email},${cells.name}\r\n`, encoding, { addBOM: true });
  expect((await readTable(bytes, layout)).rows).toEqual([{ line: 2, cells }]);
});

test("English text in UTF-8 keeps its one curly quote", async () => {
  const name = "The king and the queen of the house that’s on the hill";
  expect((await read(`email,name\nthe,${name}`)).rows[0]?.cells.name).toBe(name);
});

test("title rows, empty rows and cells of several lines leave the line numbers true", async () => {
  const table = await read('Staff, March\n\nE-mail Address ; NAME\na;"One\nTwo"\n;\n\nb;Three');
  expect(table.headerLine).toBe(3);
  expect(table.rows).toEqual([
    { line: 4, cells: { email: "a", name: "One\nTwo" } },
    { line: 8, cells: { email: "b", name: "Three" } },
  ]);
});

test("a column that is not read is named", async () => {
  expect((await read("email,name,Shoe size\na,b,9")).notes).toEqual([
    { line: 1, reason: 'The column "Shoe size" is not read.' },
  ]);
});

test("a row with a spare cell or an open quote carries its fault", async () => {
  const { rows } = await read('email,name\na,Lee, Ann\nb,"Open\nc,d');
  expect(rows.map((row) => row.fault)).toEqual([expect.stringContaining('"Ann"'), expect.stringContaining("quote")]);
});

test.each([
  ["mail,who\na,b", 'No header row has a column named "email" and a column named "name".'],
  ["email,name,e-mail address\na,b,c", "mean the same"],
  ["email,name\na,1\nb,2\nc,3\nd,4", "limit of 3 rows"],
  ["PK\x03\x04 and then nothing", "not a readable XLSX workbook"],
  ["\x00\x01\x02\x03\x00\x00\x07", "not a text file"],
])("%j is refused with its cause", async (text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});

test("a workbook is read from the sheet that has the header, with its cells as they show", async () => {
  const staff = [["Staff"], [], ["Email", "Name", "Role"], ["a", 0.1 + 0.2, true]];
  const sheets = [
    { sheet: "Read me", data: [["Fill in the next sheet"]] },
    { sheet: "Staff", data: staff },
    { sheet: "Leavers", data: staff },
  ];
  expect(await readTable(await writeWorkbook(sheets).toBuffer(), layout)).toEqual({
    headerLine: 3,
    rows: [{ line: 4, cells: { email: "a", name: "0.3", role: "TRUE" } }],
    notes: [{ line: 3, reason: 'The sheet "Leavers" is not read.' }],
  });
});

test("a workbook that would unpack to more than 400 MB is refused unopened", async () => {
  const bytes = await writeWorkbook([["Email", "Name"]]).toBuffer();
  // The size that the zip's directory states for its last entry.
  bytes.writeUInt32LE(400 * 2 ** 20, bytes.lastIndexOf("PK\x01\x02") + 24);
  await expect(readTable(bytes, layout)).rejects.toThrow("the limit of 400 MB");
});

test("the header may stand under 50 rows of titles, and no more", async () => {
  expect((await read(`${"Title\n".repeat(50)}email,name`)).headerLine).toBe(51);
  await expect(read(`${"Title\n".repeat(51)}email,name`)).rejects.toThrow("No header row");
});
