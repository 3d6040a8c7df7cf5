import { heartbeat } from "@companion/core/contracts/events";
import websocket from "@fastify/websocket";
import { z } from "zod";
import type { Feature, Routes } from "../../platform/feature";
import { hashToken } from "../../platform/tokens";
import { authenticate } from "../accounts/authenticate";
import { relayInTurn } from "./relay";
import { Switchboard } from "./Switchboard";
import { upgradesOf } from "./upgrades";

const tokenQuery = z.object({ token: z.string().default("") });

const publicRoutes: Routes = async (app, platform) => {
  const board = new Switchboard();

  const relays = relayInTurn(board, platform);
  platform.events.subscribe(relays.pass);
  platform.events.onGap(() => board.askToReconnect(board.everyone()));

  const pulse = setInterval(() => {
    board.takePulse();
    // A token that merely runs out sends no signal.
    relays.pass({ userIds: board.everyone(), signal: { type: "signed_out" } });
  }, heartbeat.everyMs).unref();
  app.addHook("onClose", async () => {
    clearInterval(pulse);
    await relays.finished();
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
    relays.pass({ userIds: [caller.id], signal: { type: "inbox_changed" } });
  });
};

export const realtimeFeature: Feature = { publicRoutes };
