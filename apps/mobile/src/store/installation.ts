import { createSlice } from "@reduxjs/toolkit";
import { newId } from "@/device/newId";

/** Made once for each learner on each installation, so a reinstall is never taken for a stale device. */
export const installationSlice = createSlice({
  name: "installation",
  initialState: () => ({ deviceId: newId() }),
  reducers: {},
  selectors: { selectDeviceId: ({ deviceId }) => deviceId },
});

export const { selectDeviceId } = installationSlice.selectors;
