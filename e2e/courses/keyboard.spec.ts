import { makeBusy, publishModules } from "../../apps/server/src/testing/busyLearner";
import type { App } from "../support/App";
import { expect, test } from "../support/test";
import { MyCourses } from "./MyCourses";

/** The titles of the cards that so many presses of a key stop at. */
async function cardsReached({ page }: App, key: string, presses: number) {
  const titles: string[] = [];
  for (let press = 0; press < presses; press++) {
    await page.keyboard.press(key, { delay: 50 });
    const name = await page.evaluate(() => document.activeElement?.ariaLabel ?? "");
    if (name.includes("% complete")) titles.push(name.split(",")[0]!);
  }
  return titles;
}

test("Tab goes through the cards as they are drawn, after a sort and through a scroll", async ({
  app,
  company,
  learner,
}) => {
  const { keys, titles } = await publishModules(company, 14);
  await company.admin.post("/assign", { courses: ["m2"], emails: [learner.email], due: { day: "2099-01-01" } });
  await company.admin.post("/assign", { courses: keys.toSpliced(2, 1), emails: [learner.email] });
  const list = new MyCourses(app);
  await app.signIn(learner, "/courses");
  const firstCard = list.card("Module").first();
  await expect(firstCard).toHaveAccessibleName(/^Module 3,/);

  await list.sortBy("Title");
  await expect(firstCard).toHaveAccessibleName(/^Module 1,/);
  await app.button("Show as compact rows").focus();
  const stops = 3 * titles.length;
  expect(await cardsReached(app, "Tab", stops)).toEqual(titles);
  expect(await cardsReached(app, "Shift+Tab", stops)).toEqual(titles.toReversed());
  await expect(app.button("Show as compact rows")).toBeFocused();
});

test("Enter and the space bar each press a control once", async ({ app, company, learner }) => {
  await makeBusy(company, learner);
  const list = new MyCourses(app);
  const star = app.page.getByRole("checkbox", { name: "Star Data protection essentials" });
  await app.signIn(learner, "/courses");

  for (const [key, checked, sort] of [
    ["Enter", true, "Due date"],
    ["Space", false, "Title"],
  ] as const) {
    await star.press(key);
    await expect(star).toBeChecked({ checked });
    await app.button(/^Sort by/).press(key);
    await list.sortOption(sort).press(key);
    await expect(app.button(`Sort by: ${sort}`)).toBeFocused();
    await expect(app.page.getByRole("dialog")).toHaveCount(0);
  }
});
