import { create, type AxiosError, type AxiosInstance } from "axios";
import { serverAddress } from "@/device/serverAddress";
import { refusal, unreachable } from "./requestError";

const TIMEOUT_MS = 20_000;

interface ClientOptions {
  token: string | null;
  onTokenRefused(): void;
  isOnline(): boolean;
}

/** A client bound to one token for life, so a late 401 can only ever speak of that token. It throws `RequestError`. */
export function createClient({ token, onTokenRefused, isOnline }: ClientOptions): AxiosInstance {
  const client = create({
    baseURL: serverAddress(),
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: (status) => status < 300 || status === 304,
  });
  // Screens read whenever they open, and again when the network returns. A write that the user asks for is still tried.
  client.interceptors.request.use((request) =>
    request.method === "get" && !isOnline() ? Promise.reject(unreachable) : request,
  );
  client.interceptors.response.use(null, ({ response }: AxiosError) => {
    const error = response ? refusal(response.status, response.data) : unreachable;
    if (token && error.status === 401 && error.code !== "invalid_credentials") onTokenRefused();
    return Promise.reject(error);
  });
  return client;
}
