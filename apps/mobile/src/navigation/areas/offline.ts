import { useDownloadRunner } from "@/hooks/offline/useDownloadRunner";
import { DownloadsScreen } from "@/screens/learner/offline/DownloadsScreen";
import { OutboxScreen } from "@/screens/learner/offline/OutboxScreen";
import type { Area } from "../area";

export type OfflineRoutes = {
  Downloads: undefined;
  Outbox: undefined;
};

function DownloadRunner(): null {
  useDownloadRunner();
  return null;
}

export const offline: Area<OfflineRoutes> = {
  screens: {
    Downloads: { component: DownloadsScreen, path: "downloads", title: "Downloads" },
    Outbox: { component: OutboxScreen, path: "outbox", title: "Outbox" },
  },
  Background: DownloadRunner,
};
