/** The server that this build talks to, with no slash at its end. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("This build has no server address. Set EXPO_PUBLIC_API_URL and build again.");
  return address.replace(/\/+$/, "");
}
