import { expect, test } from "vitest";
import { readSettings } from "./settings";

test("with no settings the server stays on loopback, with packages on a second host name", () => {
  expect(readSettings({ PORT: "" })).toMatchObject({
    host: "127.0.0.1",
    publicUrl: "http://127.0.0.1:4000",
    contentUrl: "http://localhost:4000",
    databaseUrl: undefined,
    rateLimit: 3000,
  });
});

test("a public address never serves packages by default", () => {
  expect(readSettings({ PUBLIC_URL: "https://learn.example.com/" })).toMatchObject({
    publicUrl: "https://learn.example.com",
    contentUrl: null,
  });
});

test.each([
  [{ PORT: "eighty" }, "PORT"],
  [{ PUBLIC_URL: "learn.example.com" }, "PUBLIC_URL"],
  [{ PUBLIC_URL: "https://example.com/learn" }, "PUBLIC_URL"],
  [{ PUBLIC_URL: "https://example.com", CONTENT_URL: "https://example.com:8443" }, "CONTENT_URL"],
  [{ DATABASE_URL: "mysql://db" }, "DATABASE_URL"],
  [{ S3_BUCKET: "files" }, "S3_ACCESS_KEY_ID"],
  [{ RATE_LIMIT: "0" }, "RATE_LIMIT"],
])("%j is refused by name", (variables, name) => {
  expect(() => readSettings(variables)).toThrow(name);
});
