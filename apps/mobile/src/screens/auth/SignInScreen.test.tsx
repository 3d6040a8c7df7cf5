import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { openLink, restartApp, setAppState, setOnline, startApp, startAppAs, tap, typeInto } from "@/testing/app";
import { network } from "@/testing/network";
import { phone } from "@/testing/phone";
import { linkIn, mailTo, newCompany, PASSWORD, server, type Person } from "@/testing/server";

let ana: Person;
beforeEach(async () => {
  ana = await (await newCompany()).addPerson();
});

async function signInWith(email: string, password: string) {
  await typeInto("Email", email);
  await typeInto("Password", password);
  await tap("Sign in");
}

async function tokenMailedTo(email: string) {
  await waitFor(() => expect(mailTo(email, server.dataDir)).toHaveLength(1));
  return linkIn(mailTo(email, server.dataDir)[0]!).searchParams.get("token");
}

const signedIn = () => screen.findByRole("tab", { name: "Home" });

test("a password signs in, and the token is kept in the keychain alone", async () => {
  await startApp();
  await signInWith(` ${ana.email.toUpperCase()} `, PASSWORD);
  await signedIn();

  const { token } = JSON.parse(phone.keychain.get("signed-in")!);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test("a cold start with a stored token waits for no request", async () => {
  network.wire = () => new Promise(() => undefined);
  await startAppAs(ana);
  expect(await signedIn()).toBeSelected();
});

test("empty fields are named, and nothing is sent", async () => {
  await startApp();
  await tap("Sign in");
  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText("Enter your password")).toBeOnTheScreen();
  expect(network.requests).toEqual([]);
});

test("a wrong password is not an expired session", async () => {
  await startApp();
  await signInWith(ana.email, "not the password");
  expect(await screen.findByText(/email and password/i)).toBeOnTheScreen();
  expect(screen.queryByText("Session expired")).toBeNull();
});

test("an unreachable server shows the retry banner, which signs in once it is back", async () => {
  await startApp();
  setOnline(false);
  await signInWith(ana.email, PASSWORD);
  await screen.findByText("Can’t reach the server.");
  setOnline(true);
  await tap("Retry");
  expect(await signedIn()).toBeSelected();
});

test("a magic link signs in from a cold start", async () => {
  await startApp();
  await typeInto("Email", ana.email);
  await tap("Email me a link");
  await screen.findByText("Check your email");
  await restartApp(`/sign-in?token=${await tokenMailedTo(ana.email)}`);
  expect(await signedIn()).toBeSelected();
});

test("a link opened before sign-in is followed after it, and only once", async () => {
  await startApp("/outbox");
  await ana.post("/auth/magic-link", { email: ana.email });
  openLink(`/sign-in?token=${await tokenMailedTo(ana.email)}`);
  await screen.findByText("Everything is synced");

  const { token } = JSON.parse(phone.keychain.get("signed-in")!);
  await ana.send("POST", "/auth/logout", {}, { authorization: `Bearer ${token}` });
  setAppState("active");
  await screen.findByText("Session expired");
  expect(phone.keychain.size).toBe(0);

  await signInWith(ana.email, PASSWORD);
  expect(await signedIn()).toBeSelected();
  expect(screen.queryByText("Everything is synced")).toBeNull();
});
