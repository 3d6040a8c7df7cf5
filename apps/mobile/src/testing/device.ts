import AsyncStorage from "@react-native-async-storage/async-storage";
import { saveCredentials } from "@/device/credentials";
import { openStore, type OpenStore } from "@/store/openStore";
import { flushOutbox } from "@/store/outbox/queue";
import type { Person } from "./server";

/** Leaves what an earlier run of the app would have, had this person signed in. */
export async function rememberSignIn({ token, user }: Person) {
  await AsyncStorage.mergeItem("device/preferences", "{}");
  await saveCredentials({ token: token!, user });
}

const running = new Set<Device>();
afterEach(() => Promise.all([...running].map((device) => device.stop())));

/** One installation's store, with no screens. Two names keep two installations of one person apart. */
export class Device {
  readonly expireSession = jest.fn();
  private open!: OpenStore;

  constructor(
    private readonly person: Pick<Person, "token" | "user">,
    private readonly name = "",
  ) {}

  get store() {
    return this.open.store;
  }

  get outbox() {
    return this.store.getState().outbox;
  }

  async start() {
    const { token, user } = this.person;
    this.open = await openStore({
      signedIn: { token: token!, user: { ...user, id: user.id + this.name } },
      sessionExpired: false,
      expireSession: this.expireSession,
      signIn: jest.fn(),
      signOut: jest.fn(),
      onWriteFailed: jest.fn(),
    });
    running.add(this);
    return this;
  }

  flush() {
    return this.store.dispatch(flushOutbox());
  }

  async stop() {
    running.delete(this);
    await this.open.close();
  }

  /** Kills the app, so that only what had reached the disk is kept, and starts it again. */
  async crash() {
    await new Promise((resolve) => setImmediate(resolve));
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`${this.person.user.id}${this.name}/`));
    const onDisk = await AsyncStorage.multiGet(keys);
    await this.stop();
    await AsyncStorage.multiSet(onDisk as [string, string][]);
    await this.start();
  }
}
