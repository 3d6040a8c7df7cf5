import axios, { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { host } from "./host";

/** Stands between the app and the server. `deliver` makes the real request; throwing loses it, or its reply. */
export type Wire = (
  request: InternalAxiosRequestConfig,
  deliver: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const soundWire: Wire = (_request, deliver) => deliver();
export const cutWire: Wire = () => Promise.reject(new Error("No route to the server"));

export const network = {
  wire: soundWire,
  /** What the app has asked for: `PUT /progress`. */
  requests: [] as string[],
};

async function deliver(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  if (config.data === undefined) config.headers.delete("Content-Type");
  const reply = await host.fetch(axios.getUri(config), {
    method: config.method!.toUpperCase(),
    headers: config.headers.toJSON(true) as Record<string, string>,
    body: config.data,
  });
  const { status, statusText, headers } = reply;
  return { status, statusText, headers: Object.fromEntries(headers), data: await reply.text(), config };
}

export const testAdapter: AxiosAdapter = async (config) => {
  network.requests.push(`${config.method!.toUpperCase()} ${config.url}`);
  const response = await network
    .wire(config, () => deliver(config))
    .catch((cause) => Promise.reject(AxiosError.from(cause, AxiosError.ERR_NETWORK, config)));
  if (config.validateStatus!(response.status)) return response;
  throw new AxiosError("Refused", AxiosError.ERR_BAD_RESPONSE, config, null, response);
};
