import type { User } from "@companion/core/contracts/accounts";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface AccountState {
  /** Null only in the store behind the sign-in screen. */
  user: User | null;
  sessionExpired: boolean;
}

const initialState: AccountState = { user: null, sessionExpired: false };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    profileChanged(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
  },
});

export const { profileChanged } = accountSlice.actions;

export function selectUser({ account }: { account: AccountState }): User {
  if (!account.user) throw new Error("Nobody is signed in.");
  return account.user;
}
