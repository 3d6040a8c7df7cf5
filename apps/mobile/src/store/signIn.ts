import type { SignedIn } from "@companion/core/contracts/accounts";
import type { AppThunk } from "./types";

export const signIn =
  (signedIn: SignedIn): AppThunk<Promise<void>> =>
  (_dispatch, _getState, context) =>
    context.signIn(signedIn);

/** Signs out at once, with or without a connection, and asks the server to revoke the token. */
export const signOut = (): AppThunk<Promise<void>> => async (_dispatch, _getState, context) => {
  await context.signOut();
  context.client.post("/auth/logout", {}).catch(() => undefined);
};
