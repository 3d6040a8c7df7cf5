import type { Feature } from "../../platform/feature";
import { writeBackup } from "./writeBackup";

export const backupFeature: Feature = {
  adminRoutes(app, platform) {
    app.get("/backup", async (_request, reply) => reply.type("application/zip").send(await writeBackup(platform)));
  },
};
