interface Host {
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  /** Loads a file of the server's `testing` folder outside Jest's sandbox, where Node's own modules work. */
  serverHelper<Module>(name: string): Module;
}

export const { host } = globalThis as unknown as { host: Host };
