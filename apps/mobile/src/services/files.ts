import type { FileLink } from "@companion/core/contracts/files";
import { api } from "./api";

const filesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A link expires, so none is kept once its screen has gone. */
    fileLink: build.query<FileLink, string>({ query: (key) => `/files/${key}`, keepUnusedDataFor: 0 }),
  }),
});

export const { useFileLinkQuery, useLazyFileLinkQuery } = filesApi;
