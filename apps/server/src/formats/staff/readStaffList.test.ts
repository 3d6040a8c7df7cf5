import fc from "fast-check";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { zipOf } from "../../testing/samples";
import { describeFinding } from "../findings";
import { readStaffList } from "./readStaffList";

async function read(content: string | Uint8Array) {
  const { people, faults, notes } = await readStaffList(Buffer.from(content), "staff.csv");
  return {
    people: people.map(({ line, ...person }) => person),
    faults: faults.map(describeFinding),
    notes: notes.map(describeFinding),
  };
}

const chloe = {
  email: "chloe@example.com",
  name: "Chloé Martin",
  role: "instructor",
  groups: ["Sales, EMEA", "Leads"],
  timezone: "Europe/Paris",
};

test.each<[string, string | Uint8Array]>([
  [
    "clean",
    'email,name,role,groups,timezone\nchloe@example.com,Chloé Martin,instructor,"Sales, EMEA;Leads",Europe/Paris',
  ],
  [
    "from Excel in Europe, under a title",
    iconv.encode(
      'Staff, March;;\r\n\r\nTime Zone;Full Name;E-Mail Address;Group;ROLE\r\n;;;;\r\neurope/paris; Chloé  Martin ;Chloe@Example.com;"Sales, EMEA; Leads;";Instructor\r\n',
      "cp1252",
    ),
  ],
  [
    "with the name in two columns",
    "Surname\tFirst name\tWork email\tRôle\tgroups\ttz\nMartin\tChloé\tchloe@example.com\tinstructor\tSales, EMEA;Leads\tEurope/Paris",
  ],
  [
    "with a row for each group",
    "email|name|role|group|timezone\nchloe@example.com|Chloé Martin|instructor|Sales, EMEA|Europe/Paris\nchloe@example.com|Chloé Martin|instructor|Leads|Europe/Paris",
  ],
])("a list reads the same %s", async (_, content) => {
  expect(await read(content)).toMatchObject({ people: [chloe], faults: [] });
});

test("a workbook reads the same, and a column that is not read is named", async () => {
  const rows = [
    ["Headcount"],
    [],
    ["Staff no.", "Email", "Name", "Role", "Groups", "Timezone"],
    [7, chloe.email, chloe.name, "Instructor", "Sales, EMEA;Leads", "Europe/Paris"],
  ];
  const list = await read(await writeWorkbook(rows).toBuffer());
  expect(list).toEqual({ people: [chloe], faults: [], notes: ['staff.csv:3: The column "Staff no." is not read.'] });
});

test.each(["#NV", "#N/D", "#BEZUG!", "#¿NOMBRE?", "#DIV/0!"])("%s is a formula's error too", async (error) => {
  const { faults } = await read(`email;name;groups;password\na@example.com;A;${error}\nb@example.com;B;#1;#SECRETS!`);
  expect(faults).toEqual([expect.stringContaining(`:2: groups: ${error} is a formula's error`)]);
});

test("a formula that failed is a fault, and not an empty cell or a group's name", async () => {
  const fault = "staff.csv:2: groups: #N/A is a formula's error. Mend the formula, or empty the cell.";
  const rows = [
    ["Email", "Name", "Groups", "Manager"],
    ["ana@example.com", "Ana", "#N/A", "#REF!"],
  ];
  expect((await read(Papa.unparse(rows))).faults).toEqual([fault]);

  const cell = (text: string, at: string) =>
    text.startsWith("#")
      ? `<c r="${at}" t="e"><f>VLOOKUP(A2,F:G,2)</f><v>${text}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const xml = rows.map((row, y) => `<row>${row.map((text, x) => cell(text, `${"ABCD"[x]}${y + 1}`)).join("")}</row>`);
  const type = "http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet";
  const workbook = await zipOf({
    "xl/workbook.xml": '<workbook><sheets><sheet name="Staff" sheetId="1" r:id="a"/></sheets></workbook>',
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="a" Type="${type}" Target="sheet.xml"/></Relationships>`,
    "xl/sheet.xml": `<worksheet><sheetData>${xml.join("")}</sheetData></worksheet>`,
  });
  expect((await read(workbook)).faults).toEqual([fault]);
});

test("every bad row is named, and no password is shown", async () => {
  const rows = [
    "ana@,Ana,,,",
    "ben@x.example,,,,",
    "cy@x.example,Cy,Driver,,",
    "di@x.example,Di,,BST,hunter2",
    "ed@x.example,Ed,,,",
    "ED@x.example,Edna,,,",
    `fay@x.example,Fay,,,${"x".repeat(256)}`,
    `gus@x.example,Gus,,,${"x".repeat(257)}`,
  ];
  expect((await read(["email,name,role,timezone,password", ...rows].join("\n"))).faults).toEqual([
    expect.stringMatching(/^staff.csv:2: email "ana@"/),
    "staff.csv:3: name: Enter a name.",
    'staff.csv:4: role: Expected learner or instructor, not "Driver".',
    "staff.csv:5: password: Use at least 8 characters.",
    expect.stringMatching(/:5: timezone: "BST" is not a time zone/),
    "staff.csv:7: ed@x.example is also on line 6, with another name.",
    "staff.csv:9: password: Use at most 256 characters.",
  ]);
});

test.each([
  ["name\nAna", "No header row"],
  ["email\nana@example.com", 'needs a "name" column'],
  ["email,name\n", "nobody under the header"],
  [`email,name\n${"a@x.example,A\n".repeat(200_001)}`, "limit of 200,000 rows"],
])("file %# is refused whole", async (content, cause) => {
  expect((await read(content)).faults).toEqual([expect.stringContaining(cause)]);
});

test("names come through any separator and column order as typed", async () => {
  const name = fc.stringMatching(/^[A-Za-zé山'",;|=]{1,8}( [A-Za-zŁ]{1,8})?$/);
  const order = fc.shuffledSubarray(["email", "name", "role"], { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(name, { minLength: 1 }),
      order,
      fc.constantFrom(",", ";", "\t"),
      async (names, columns, delimiter) => {
        const people = names.map((each, index) => ({ email: `p${index}@example.com`, name: each, role: "learner" }));
        expect((await read(Papa.unparse(people, { columns, delimiter }))).people).toEqual(people);
      },
    ),
  );
});
