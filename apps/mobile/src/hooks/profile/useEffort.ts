import type { Effort } from "@companion/core/contracts/achievements";
import type { Loadable } from "@/components/common/QueryView";
import { profileApi } from "@/services/profile";

export function useEffort(): Loadable<Effort> {
  return profileApi.useEffortQuery(undefined);
}
