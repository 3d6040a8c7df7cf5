import type { ApiClient } from "./apiClient";

export interface DocumentedRoute {
  /** Such as "GET /courses/{id}". */
  name: string;
  audience: "anyone" | "signed in" | "admin";
  matches(method: string, path: string): boolean;
}

const audiences = { token: "signed in", adminKey: "admin" } as const;

/** Every route in a server's OpenAPI document. */
export async function routesIn(client: ApiClient): Promise<DocumentedRoute[]> {
  const { paths } = await client.get<{ paths: Record<string, Record<string, any>> }>("/openapi.json");
  return Object.entries(paths).flatMap(([template, operations]) => {
    const pattern = new RegExp(`^${template.replace("{*}", ".*").replace(/\{\w+\}/g, "[^/?]+")}(\\?.*)?$`);
    return Object.entries(operations).map(([verb, { security = [] }]) => ({
      name: `${verb.toUpperCase()} ${template}`,
      audience: audiences[Object.keys(security[0] ?? {})[0] as keyof typeof audiences] ?? "anyone",
      matches: (method, path) => method === verb.toUpperCase() && pattern.test(path),
    }));
  });
}
