import { heartbeat } from "@companion/core/contracts/events";
import websocket from "@fastify/websocket";
import { z } from "zod";
import type { ServerEvent } from "../../platform/events";
import type { Feature, Routes } from "../../platform/feature";
import { hashToken } from "../../platform/tokens";
import { authenticate } from "../accounts/authenticate";
import { relay } from "./relay";
import { Switchboard } from "./Switchboard";
import { upgradesOf } from "./upgrades";

const tokenQuery = z.object({ token: z.string().default("") });

const publicRoutes: Routes = async (app, platform) => {
  const board = new Switchboard();

  // One at a time, so that an older count never overtakes a newer one.
  let relaying = Promise.resolve();
  function pass({ userIds, signal }: ServerEvent): void {
    const connected = board.connectedAmong(userIds);
    if (connected.length === 0) return;
    relaying = relaying
      .then(() => relay(board, connected, signal, platform))
      .catch((error: unknown) => {
        platform.log.warn({ err: error }, "A live event was not delivered");
        board.askToReconnect(connected);
      });
  }
  platform.events.subscribe(pass);
  platform.events.onGap(() => board.askToReconnect(board.everyone()));

  const pulse = setInterval(() => {
    board.takePulse();
    // A token that merely runs out sends no signal.
    pass({ userIds: board.everyone(), signal: { type: "signed_out" } });
  }, heartbeat.everyMs).unref();
  app.addHook("onClose", async () => {
    clearInterval(pulse);
    await relaying;
  });

  await app.register(websocket, {
    options: { maxPayload: 64, server: upgradesOf("/ws", app.server) },
    errorHandler(error, socket) {
      platform.log.info({ err: error }, "A socket broke");
      socket.terminate();
    },
    // A phone in a tunnel would never finish a polite close, and would hold up the shutdown.
    preClose(this: typeof app, done) {
      for (const socket of this.websocketServer.clients) socket.terminate();
      done();
    },
  });

  app.addHook("onRequest", async (request) => {
    request.caller = await authenticate(hashToken(tokenQuery.safeParse(request.query).data?.token ?? ""), platform);
  });
  app.addHook("onRequest", app.rateLimit());
  app.get("/ws", { websocket: true }, (socket, { caller }) => {
    board.connect(caller, socket);
    pass({ userIds: [caller.id], signal: { type: "inbox_changed" } });
  });
};

export const realtimeFeature: Feature = { publicRoutes };
