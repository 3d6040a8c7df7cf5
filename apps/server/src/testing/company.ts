import { randomUUID } from "node:crypto";
import type { Role, SignedIn, User } from "@companion/core/contracts/accounts";
import { ApiClient } from "./apiClient";

/** Any running server, in this process or another. */
export interface ServerAddress {
  url: string;
  adminKey: string;
}

export const PASSWORD = "correct horse battery";
const PASSWORD_HASH =
  "$argon2id$v=19$m=19456,t=2,p=1$gorrLEklst5M3ZpJwI1qYw$tPXMd4Do1p5GfZg5zY6GMd6ORUPdsvZTgqfjnMaeuDM";

interface PersonFields {
  name?: string;
  email?: string;
  role?: Role;
  timezone?: string;
  groups?: string[];
}

/** Someone signed in. */
export class Person extends ApiClient {
  readonly id: string;
  readonly email: string;
  readonly user: User;

  constructor(url: string, { token, user }: SignedIn) {
    super(url, token);
    this.user = user;
    this.id = user.id;
    this.email = user.email;
  }
}

export async function signIn(server: { url: string }, email: string, password = PASSWORD): Promise<Person> {
  return new Person(server.url, await new ApiClient(server.url).post("/auth/login", { email, password }));
}

export interface Company {
  id: string;
  key: string;
  server: ServerAddress;
  /** Its paths are below `/admin/tenants/<key>`. */
  admin: ApiClient;
  addPerson(fields?: PersonFields): Promise<Person>;
}

/** A new, empty tenant. Each test makes its own, so that tests share a server and nothing else. */
export async function newCompany(server: ServerAddress, name = "Acme Ltd"): Promise<Company> {
  const key = `acme-${randomUUID().slice(0, 8)}`;
  const { id } = await new ApiClient(server.url, server.adminKey).post("/admin/tenants", { key, name });
  const admin = new ApiClient(`${server.url}/admin/tenants/${key}`, server.adminKey);
  let headcount = 0;

  async function addPerson(fields: PersonFields = {}): Promise<Person> {
    const person = {
      name: "Ana Silva",
      email: `person${++headcount}@${key}.example`,
      passwordHash: PASSWORD_HASH,
      ...fields,
    };
    await admin.post("/people", { people: [person] });
    return signIn(server, person.email);
  }
  return { id, key, server, admin, addPerson };
}
