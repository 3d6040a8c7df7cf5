/** The token in `learningcompanion://sign-in?token=…` or `/app/sign-in?token=…`. */
export function magicTokenIn(link: string | null): string | null {
  const query = /(?:^|\/)sign-in\/?\?([^#]*)/.exec(link ?? "")?.[1];
  return query ? new URLSearchParams(query).get("token") : null;
}
