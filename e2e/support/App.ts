import { expect, type Locator, type Page } from "@playwright/test";
import type { Person } from "../../apps/server/src/testing/company";
import type { SpawnedServer } from "../../apps/server/src/testing/spawnServer";
import { accessibilityFaults } from "./axe";
import { ConsoleWatch } from "./ConsoleWatch";

const NO_ANSWER = /net::ERR_|WebSocket connection/;

/** The web build on one device. Its test fails on any console message that it did not say it expects. */
export class App {
  private isCutOff = false;

  constructor(
    readonly page: Page,
    private readonly server: Pick<SpawnedServer, "url" | "stop" | "start">,
    private readonly console = new ConsoleWatch(page.context()),
  ) {}

  /** Another tab of the same browser. */
  async newTab() {
    return new App(await this.page.context().newPage(), this.server, this.console);
  }

  /** Loads the app anew at a deep link, such as `/courses/<id>`. */
  async open(path = "/") {
    await this.page.goto(`${this.server.url}/app${path}`);
  }

  /** Starts the app as someone who signed in earlier. */
  async signIn({ token, user }: Pick<Person, "token" | "user">, path = "/") {
    const storing = await this.page.addInitScript(
      (text) => window === top && localStorage.setItem("signed-in", text),
      JSON.stringify({ token, user }),
    );
    await this.open(path);
    await storing.dispose();
  }

  /** Fills in the sign-in screen, which must be showing. */
  async typeSignIn(email: string, password: string) {
    await this.field("Email").fill(email);
    await this.page.getByLabel("Password").fill(password);
    await this.tap("Sign in");
  }

  button(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Screens under the open one stay in the page, so this looks only at what can be seen. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  field(name: string | RegExp) {
    return this.page.getByRole("textbox", { name });
  }

  async tap(name: string | RegExp) {
    await this.button(name).click();
  }

  /** Two taps on one spot, the second once `shown` is. It is counted as the second however long that takes. */
  async doubleTap(control: Locator, shown: Locator) {
    const { width, height } = (await control.boundingBox())!;
    await control.click({ position: { x: width - 20, y: height / 2 } });
    await shown.waitFor();
    await this.page.mouse.down({ clickCount: 2 });
    await this.page.mouse.up({ clickCount: 2 });
  }

  /** The server acts on the next such request, and the app never hears of it. */
  async loseNextReply(url: string) {
    this.expectErrors(NO_ANSWER);
    await this.page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  }

  async openTab(name: "Home" | "My Courses" | "Sessions" | "Community") {
    await this.page.getByRole("tab", { name }).click();
  }

  /** The page itself cannot be reloaded in airplane mode: for a cold start, use `cutOffServer`. */
  async setAirplaneMode(isOn: boolean) {
    await this.page.context().setOffline(isOn);
    await this.page.waitForFunction((offline) => navigator.onLine !== offline, isOn);
  }

  /** Airplane mode, for a test that cuts off a request on its way or sends one regardless. */
  async goOffline() {
    this.expectErrors(NO_ANSWER);
    await this.setAirplaneMode(true);
  }

  /** Every request fails but those for the app's own files, which a phone has installed. */
  async cutOffServer() {
    this.expectErrors(NO_ANSWER);
    this.isCutOff = true;
    await this.page.route(
      ({ pathname, protocol }) => protocol.startsWith("http") && !/^\/app(\/|$)/.test(pathname),
      (route) => (this.isCutOff ? route.abort("connectionrefused") : route.fallback()),
    );
  }

  /** The server answers again, with no sign of it from the network. */
  reachServer() {
    this.isCutOff = false;
  }

  /** Undoes both ways of being cut off, and the app sees the network come back. */
  async goOnline() {
    await this.goOffline();
    this.reachServer();
    await this.setAirplaneMode(false);
  }

  /** Keeps the next such request waiting. The function that it gives lets it through. */
  async holdNext(url: string) {
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    await this.page.route(url, (route) => released.then(() => route.continue()), { times: 1 });
    return release;
  }

  async restartServer() {
    this.expectErrors(NO_ANSWER);
    await this.server.stop();
    await this.server.start();
  }

  /** The browser logs every refused request, so a test of a refusal expects, say, `/status of 409/`. */
  expectErrors(pattern: RegExp) {
    this.console.expect(pattern);
  }

  unexpectedErrors() {
    return this.console.unexpected();
  }

  async expectAccessible() {
    expect(await accessibilityFaults(this.page)).toEqual([]);
  }
}
