import { effort } from "@companion/core/contracts/achievements";
import type { Feature } from "../../platform/feature";
import { showEffort } from "./showEffort";

export const achievementsFeature: Feature = {
  routes(app, platform) {
    app.get("/me/effort", { schema: { response: { 200: effort } } }, ({ caller }) => showEffort(caller, platform));
  },
};
