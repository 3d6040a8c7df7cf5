import { serverAddress } from "@/device/serverAddress";
import { postFile } from "@/device/upload";
import type { Upload } from "@/device/uploadPort";
import { refusal, unreachable } from "./requestError";

export type Transfer = Pick<Upload, "file" | "signal" | "onPercent">;

interface Sender {
  token: string | null;
  expireSession(): void;
}

function parsed(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** A phone streams a file natively, past the HTTP client, so this fails as the client does: with a `RequestError`. */
export async function sendFile<Reply>(path: string, transfer: Transfer, sender: Sender): Promise<Reply> {
  const upload = { ...transfer, url: serverAddress() + path, headers: { Authorization: `Bearer ${sender.token}` } };
  const { status, body } = await postFile(upload).catch(() => Promise.reject(unreachable));
  const reply = parsed(body);
  if (status === 200 && reply) return reply as Reply;
  if (status === 401) sender.expireSession();
  throw refusal(status, reply);
}
