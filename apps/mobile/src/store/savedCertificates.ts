import type { Certificate } from "@companion/core/contracts/certificates";
import { createSlice } from "@reduxjs/toolkit";
import { certificatesApi } from "@/services/certificates";

/** The list as last seen, so that a code can be shown with no signal. */
export const savedCertificatesSlice = createSlice({
  name: "savedCertificates",
  initialState: {} as { items?: Certificate[] },
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(certificatesApi.endpoints.certificates.matchFulfilled, (_state, { payload }) => payload);
  },
});
