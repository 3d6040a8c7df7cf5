import { signInApi } from "@/services/signIn";
import { rememberSignIn } from "@/testing/device";
import { network, soundWire } from "@/testing/network";
import { phone } from "@/testing/phone";
import { newCompany } from "@/testing/server";
import { signIn, signOut } from "./signIn";
import { StoreHost } from "./StoreHost";
import type { AppStore } from "./types";

test("a late 401 for an old token signs nobody out", async () => {
  const company = await newCompany();
  const [ana, ben] = [await company.addPerson(), await company.addPerson()];
  let store!: AppStore;
  const host = new StoreHost({
    onStore: (open) => (store = open!),
    onOpenElsewhere: jest.fn(),
    onFault: jest.fn(),
    onWriteFailed: jest.fn(),
  });
  await rememberSignIn(ana);
  await host.start();

  let release!: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  network.wire = (_request, deliver) => held.then(deliver);
  const late = store.dispatch((_dispatch, _getState, { client }) => client.get("/me").catch((error) => error));
  await new Promise((resolve) => setImmediate(resolve));
  network.wire = soundWire;

  await ana.post("/auth/logout");
  await store.dispatch(signOut());
  await store.dispatch(signIn({ token: ben.token!, user: ben.user }));
  release();
  expect(await late).toMatchObject({ status: 401 });

  expect(await store.dispatch(signInApi.endpoints.me.initiate(undefined)).unwrap()).toMatchObject({ id: ben.id });
  expect(store.getState().account).toMatchObject({ user: { id: ben.id }, sessionExpired: false });
  expect(phone.keychain.get("signed-in")).toContain(ben.token);
  await host.stop();
});
