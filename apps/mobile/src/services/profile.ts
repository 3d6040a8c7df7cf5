import type { PasswordChange, PhotoChange, ProfileChange, User } from "@companion/core/contracts/accounts";
import type { Effort } from "@companion/core/contracts/achievements";
import type { UploadedFile } from "@companion/core/contracts/assignments";
import type { List } from "@companion/core/contracts/common";
import { sendFile } from "@/api/sendFile";
import type { PickedFile } from "@/device/filePickersPort";
import type { AppThunk } from "@/store/types";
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
    changePhoto: build.mutation<User, PhotoChange>({ query: (body) => ({ url: "/me/photo", method: "PUT", body }) }),
    timeZones: build.query<List<string>, undefined>({ query: () => "/time-zones" }),
    effort: build.query<Effort, undefined>({ query: () => "/me/effort", providesTags: ["Progress"] }),
  }),
});

/** Null removes the photo. */
export const setPhoto =
  (file: PickedFile | null): AppThunk<Promise<User>> =>
  async (dispatch, _getState, context) => {
    const upload =
      file && (await sendFile<UploadedFile>("/uploads", { file, signal: context.closed, onPercent() {} }, context));
    return dispatch(profileApi.endpoints.changePhoto.initiate({ key: upload?.key ?? null })).unwrap();
  };
