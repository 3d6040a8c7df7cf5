import { EventEmitter } from "node:events";
import type { Server } from "node:http";

/**
 * Passes on the upgrade requests for one path. Once anything listens for upgrades, Node stops reading every
 * request that offers one, and some HTTP clients offer HTTP/2 on all of theirs. Those go back in without the offer.
 */
export function upgradesOf(path: string, server: Server): Server {
  const wanted = new EventEmitter();
  server.on("upgrade", (request, socket, head) => {
    const { method, url = "", headers } = request;
    if (url.split("?")[0] === path) return void wanted.emit("upgrade", request, socket, head);
    const lines = Object.entries(headers).flatMap(([name, value]) => (name === "upgrade" ? [] : `${name}: ${value}`));
    const start = [`${method} ${url} HTTP/1.1`, ...lines, "", ""].join("\r\n");
    socket.unshift(Buffer.concat([Buffer.from(start, "latin1"), head]));
    server.emit("connection", socket);
  });
  // The plugin asks for a server, and only listens to it.
  return wanted as Server;
}
