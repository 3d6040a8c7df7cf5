import type { Certificate } from "@companion/core/contracts/certificates";
import type { List } from "@companion/core/contracts/common";
import { api } from "./api";

export const certificatesApi = api.injectEndpoints({
  endpoints: (build) => ({
    certificates: build.query<List<Certificate>, undefined>({
      query: () => "/certificates",
      providesTags: ["Progress"],
    }),
  }),
});
