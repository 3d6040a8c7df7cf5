import type {
  LoginRequest,
  MagicLinkRequest,
  MagicLinkToken,
  SignedIn,
  User,
} from "@companion/core/contracts/accounts";
import type { OkReply } from "@companion/core/contracts/common";
import { api } from "./api";

export const signInApi = api.injectEndpoints({
  endpoints: (build) => ({
    logIn: build.mutation<SignedIn, LoginRequest>({
      query: (body) => ({ url: "/auth/login", method: "POST", body }),
    }),
    sendMagicLink: build.mutation<OkReply, MagicLinkRequest>({
      query: (body) => ({ url: "/auth/magic-link", method: "POST", body }),
    }),
    redeemMagicLink: build.mutation<SignedIn, MagicLinkToken>({
      query: (body) => ({ url: "/auth/magic-link/verify", method: "POST", body }),
    }),
    me: build.query<User, undefined>({ query: () => "/me" }),
  }),
});
