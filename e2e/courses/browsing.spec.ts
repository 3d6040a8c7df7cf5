import { makeBusy, publishModules } from "../../apps/server/src/testing/busyLearner";
import { expect, test } from "../support/test";
import { MyCourses } from "./MyCourses";

// Tall enough for every card to be drawn at once.
const tall = { width: 390, height: 1600 };

test("with the server down, a cold start shows the stored list, and every control works", async ({
  app,
  company,
  learner,
}) => {
  await makeBusy(company, learner);
  const list = new MyCourses(app);
  await app.page.setViewportSize(tall);
  await app.signIn(learner, "/courses");
  await app.tap(/^Fire safety,/);
  await app.tap("Download course");
  await expect(app.button(/^Downloaded\./)).toBeVisible();

  await app.cutOffServer();
  await app.open("/courses");
  await expect(app.page.getByRole("alert")).toHaveText(/Can’t reach the server/);
  await list.expectCourses("Data", "Fire", "Forklift", "Leading", "Sécurité", "Budgets", "Giving");
  await list.expectCounts(7, 3, 1, 3);
  await expect(list.card("Data")).toHaveAccessibleName(
    "Data protection essentials, Overdue by 2 days, 62% complete, 5 of 8 lessons, 15 min left",
  );
  await expect(list.card("Forklift")).toHaveAccessibleName(/Out of attempts/);
  await expect(list.card("Giving")).toHaveAccessibleName(/Certificate earned/);
  await app.expectAccessible();

  await test.step("each filter", async () => {
    for (const [filter, ...expected] of [
      ["Overdue", "Data"],
      ["Due within 7 days", "Fire"],
      ["Assigned", "Data", "Fire", "Forklift", "Leading", "Budgets", "Giving"],
      ["Self-enrolled", "Sécurité"],
      ["In a path", "Leading", "Budgets"],
      ["Gives a certificate", "Fire", "Giving"],
      ["Starred", "Fire"],
      ["Available offline", "Fire"],
    ] as const) {
      await list.toggleFilters(filter);
      await list.expectCourses(...expected);
      await app.tap(`Remove filter: ${filter}`);
    }
  });

  await test.step("each sort", async () => {
    for (const [sort, ...expected] of [
      ["Title", "Budgets", "Data", "Fire", "Forklift", "Giving", "Leading", "Sécurité"],
      ["Due date", "Data", "Fire", "Forklift", "Leading", "Sécurité", "Budgets", "Giving"],
      ["Last opened", "Fire", "Forklift", "Data", "Giving", "Budgets", "Leading", "Sécurité"],
      ["Time left", "Forklift", "Leading", "Fire", "Data", "Budgets", "Sécurité", "Giving"],
    ] as const) {
      await list.sortBy(sort);
      await list.expectCourses(...expected);
    }
  });

  await test.step("search, filters, chip and sort together", async () => {
    await list.search.fill("INCENDIE securite");
    await list.expectCourses("Sécurité");
    await list.expectCounts(1, 0, 0, 1);
    await list.search.fill("f");
    await list.sortBy("Progress");
    await list.expectCourses("Giving", "Fire", "Forklift", "Budgets");
    await list.toggleFilters("Gives a certificate");
    await list.chip("In progress").click();
    await list.expectCourses("Fire");
    await list.expectCounts(2, 1, 1, 0);
  });

  await test.step("each empty state has its way out", async () => {
    await list.chip("Not started").click();
    await expect(app.text("You have 2 matching courses with another status.")).toBeVisible();
    await app.tap("Show all");
    await list.search.fill("welding");
    await expect(app.text("None of your courses match “welding” with these filters.")).toBeVisible();
    await app.tap("Clear search and filters");
    await list.expectCounts(7, 3, 1, 3);
  });

  await test.step("a course seen before opens, and one never seen says why it cannot", async () => {
    await app.tap(/^Fire safety,/);
    await expect(app.button("Resume at 2:30")).toBeVisible();
    await app.tap("Back");
    await app.tap(/^Leading a team,/);
    await expect(app.text("Connection needed")).toBeVisible();
    await app.tap("Back");
  });

  await test.step("a star waits for the connection", async () => {
    await app.page.getByRole("checkbox", { name: "Star Leading a team" }).click();
    await expect(list.card("Leading")).toHaveAccessibleName(/Starred$/);
    await app.goOnline();
    await expect(app.page.getByRole("alert")).toHaveCount(0);
    const starred = async () => (await learner.get("/enrollments")).items.filter((each: any) => each.starred);
    await expect.poll(starred).toHaveLength(2);
    await expect(list.card("Leading")).toHaveAccessibleName(/Starred$/);
  });
});

test("Back keeps the chip, query and scroll; a restart keeps the chip, sort and layout", async ({
  app,
  company,
  learner,
}) => {
  const { keys } = await publishModules(company, 30);
  await company.admin.post("/assign", { courses: keys, emails: [learner.email] });
  const list = new MyCourses(app);
  await app.signIn(learner, "/courses");

  await list.chip("Not started").click();
  await list.search.fill("module");
  await list.sortBy("Title");
  await list.card("Module 1,").hover();
  await app.page.mouse.wheel(0, 2000);
  const card = list.card("Module 15,");
  await expect(card).toBeInViewport({ ratio: 1 });
  const place = await card.boundingBox();

  await card.click();
  await expect(app.button("Start")).toBeVisible();
  const refreshed = app.page.waitForResponse("**/enrollments");
  await app.tap("Back");
  expect((await refreshed).status()).toBe(304);
  expect(await card.boundingBox()).toEqual(place);
  await expect(list.search).toHaveValue("module");
  await expect(list.chip("Not started")).toBeChecked();

  await app.openTab("My Courses");
  await expect(list.search).toBeInViewport();
  await app.tap("Show as compact rows");
  await expect(app.button("Show as cards")).toBeVisible();
  await app.page.reload();
  await expect(app.button("Show as cards")).toBeVisible();
  await expect(app.button("Sort by: Title")).toBeVisible();
  await expect(list.chip("Not started")).toBeChecked();
  await expect(list.chip("Not started")).toBeInViewport({ ratio: 1 });
  await expect(list.search).toHaveValue("");
});

test("the search field keeps the focus when the browser scrolls the list", async ({ app, company, learner }) => {
  await makeBusy(company, learner);
  const list = new MyCourses(app);
  await app.signIn(learner, "/courses");
  await list.search.focus();
  // As a phone's browser does when its keyboard opens.
  await list.search.evaluate(async (search) => {
    const scroller = search.closest("div[tabindex='0']")!;
    scroller.scrollTop = 10;
    await new Promise((resolve) => scroller.addEventListener("scroll", () => requestAnimationFrame(resolve)));
  });
  await app.page.keyboard.type("fire");
  await list.expectCourses("Fire");
});
