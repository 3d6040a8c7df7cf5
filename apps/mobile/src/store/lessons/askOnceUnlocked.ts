import { asRequestError } from "@/api/requestError";
import { flushOutbox } from "../outbox/queue";
import type { AppThunk } from "../types";

/** The device may know that a lesson is open before the server does: what unlocks it can still be in the Outbox. */
export const askOnceUnlocked =
  <Reply>(url: string, options: { timeout?: number } = {}): AppThunk<Promise<Reply>> =>
  async (dispatch, _getState, { client }) => {
    const ask = async (): Promise<Reply> => (await client.get<Reply>(url, options)).data;
    try {
      return await ask();
    } catch (error) {
      if (asRequestError(error).code !== "locked") throw error;
      await dispatch(flushOutbox());
      return ask();
    }
  };
