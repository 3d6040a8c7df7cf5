import { Cron } from "croner";
import type { Sweep } from "./feature";
import type { Platform } from "./platform";

/** Runs each sweep one pass at a time, on its schedule and whenever a commit wakes it. */
export class Sweeper {
  readonly #passes = new Map<Sweep, Promise<void>>();
  readonly #queued = new Set<Sweep>();
  #timers: Cron[] = [];
  #stopped = false;

  constructor(
    private readonly sweeps: readonly Sweep[],
    private readonly platform: Platform,
  ) {}

  start(): void {
    this.#timers = this.sweeps.map((sweep) => new Cron(sweep.schedule, () => this.#queue(sweep)));
  }

  /** Resolves once a pass that began after this call has ended. With no name, every sweep runs. */
  async wake(name?: string): Promise<void> {
    const named = this.sweeps.filter((sweep) => name === undefined || sweep.name === name);
    await Promise.all(named.map((sweep) => this.#queue(sweep)));
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    for (const timer of this.#timers) timer.stop();
    await Promise.all(this.#passes.values());
  }

  #queue(sweep: Sweep): Promise<void> {
    const latest = this.#passes.get(sweep) ?? Promise.resolve();
    if (this.#queued.has(sweep)) return latest;
    this.#queued.add(sweep);
    const pass = latest.then(() => this.#run(sweep));
    this.#passes.set(sweep, pass);
    return pass;
  }

  async #run(sweep: Sweep): Promise<void> {
    this.#queued.delete(sweep);
    if (this.#stopped) return;
    try {
      await sweep.run(this.platform);
    } catch (error) {
      this.platform.log.error({ err: error, sweep: sweep.name }, "A sweep failed, and will run again");
    }
  }
}
