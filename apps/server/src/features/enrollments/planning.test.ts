import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { rowsOf } from "../../platform/database/database";
import { cardsOf, lessonsIn, linkedPages } from "../../testing/learning";
import { onPostgres } from "../../testing/postgres";
import { publishContent } from "../../testing/publishContent";
import { startTestServer } from "../../testing/testServer";

const server = await startTestServer();

// A session shows only its own statements, and the embedded database has one session.
test.skipIf(onPostgres)("the list and a course are not planned anew for a learner who is unlike the rest", async () => {
  const company = await server.company();
  const [ana, ben] = [await company.addPerson(), await company.addPerson()];
  const keys = Array.from({ length: 30 }, (_, index) => `course-${index}`);
  const { courses } = await publishContent(company, {
    courses: Object.fromEntries(keys.map((key) => [key, { lessons: linkedPages("a") }])),
    paths: keys.map((key, index) => ({ key, courses: keys.slice(index, index + 5) })),
  });
  await company.admin.post("/assign", { paths: keys, emails: [ben.email] });
  await company.admin.post("/assign", { courses: [keys[0]], emails: [ana.email] });
  await server.platform.db.execute(sql`analyze`);

  for (let call = 0; call < 10; call++) await Promise.all([cardsOf(ana), lessonsIn(ana, courses[keys[0]])]);
  const reused = await rowsOf(server.platform.db, sql`select name from pg_prepared_statements where generic_plans > 0`);
  expect(reused).toEqual(expect.arrayContaining([{ name: "all_cards" }, { name: "course_of_learner" }]));
});
