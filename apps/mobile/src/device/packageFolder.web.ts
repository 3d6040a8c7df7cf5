import type * as onPhones from "./packageFolder";

// In a browser a package must run on another origin than the app's, so the app cannot keep it.
const phonesOnly = (): Promise<never> => Promise.reject(new Error("Packages are downloaded on phones only."));

export const unpackDownload: typeof onPhones.unpackDownload = phonesOnly;
export const openUnpacked: typeof onPhones.openUnpacked = phonesOnly;
