import { APP_SCHEME } from "@companion/core/contracts/accounts";

/**
 * Where the mailed link leads. Mail programs drop links with an app's scheme, and scanners fetch every link,
 * so this page only offers the two ways on: the token is used up by the app, never by a fetch.
 */
export function magicLinkPage(token: string): string {
  const query = `sign-in?token=${encodeURIComponent(token)}`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Learning Companion</title>
<style>
  :root { color-scheme: light dark; font-family: system-ui, sans-serif; text-align: center }
  body { margin: 0; background: light-dark(#fff, #1c1e26); color: light-dark(#1c1e26, #f8f9fa) }
  main { max-width: 22rem; margin: 20vh auto; padding: 0 1.5rem }
  a { display: block; margin-top: 1rem; padding: 1rem; border: 1px solid #848a9e; border-radius: 12px;
      color: inherit; font-size: 1.125rem; font-weight: 700; text-decoration: none }
  a:first-of-type { margin-top: 2rem; border-color: #2f69ff; background: #2f69ff; color: #fff }
</style>
<main>
  <h1>Sign in to Learning Companion</h1>
  <a href="${APP_SCHEME}://${query}">Open the app</a>
  <a href="/app/${query}">Continue in this browser</a>
</main>
</html>`;
}
