import { expect } from "@playwright/test";
import type { App } from "../support/App";

/** The My Courses tab, as a test or a benchmark drives it. */
export class MyCourses {
  constructor(private readonly app: App) {}

  get search() {
    return this.app.page.getByRole("searchbox", { name: "Search courses" });
  }

  card(title: string) {
    return this.app.button(new RegExp(`^${title}.*% complete`));
  }

  chip(name: string) {
    return this.app.page.getByRole("radio", { name: new RegExp(`^${name},`) });
  }

  sortOption(name: string) {
    return this.app.page.getByRole("radio", { name: new RegExp(`^${name}`) });
  }

  private firstWords() {
    return this.app.page
      .getByRole("button", { name: /% complete/ })
      .evaluateAll((cards) => cards.map((card) => card.ariaLabel!.split(/[ ,]/)[0]));
  }

  /** Each course is named by the first word of its title. */
  async expectCourses(...firstWords: string[]) {
    await expect.poll(() => this.firstWords()).toEqual(firstWords);
  }

  async expectCounts(all: number, inProgress: number, completed: number, notStarted: number) {
    await expect(this.app.page.getByRole("radiogroup", { name: "Status" })).toHaveText(
      `All${all}In progress${inProgress}Completed${completed}Not started${notStarted}`,
    );
  }

  async toggleFilters(...names: string[]) {
    await this.app.tap("Filters");
    for (const name of names) await this.app.page.getByRole("checkbox", { name, exact: true }).click();
    await this.app.tap(/^Show \d+ courses?$/);
  }

  async sortBy(name: string) {
    await this.app.tap(/^Sort by/);
    await this.sortOption(name).click();
  }
}
