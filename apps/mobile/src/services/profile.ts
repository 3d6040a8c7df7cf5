import type { PasswordChange, ProfileChange, User } from "@companion/core/contracts/accounts";
import type { Effort } from "@companion/core/contracts/achievements";
import type { List } from "@companion/core/contracts/common";
import { api } from "./api";

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeProfile: build.mutation<User, ProfileChange>({
      query: (body) => ({ url: "/me", method: "PATCH", body }),
      invalidatesTags: ["Progress"],
    }),
    changePassword: build.mutation<User, PasswordChange>({
      query: (body) => ({ url: "/me/password", method: "PUT", body }),
    }),
    timeZones: build.query<List<string>, undefined>({ query: () => "/time-zones" }),
    effort: build.query<Effort, undefined>({ query: () => "/me/effort", providesTags: ["Progress"] }),
  }),
});
