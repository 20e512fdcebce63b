import { serveBrowserBuild } from '../../../scripts/support/serveBrowserBuild';

/** Playwright's global set-up. Set HEADBADGE_URL to test a running `npm run dev` instead. */
export default async function startAppServer() {
  if (process.env.HEADBADGE_URL) return undefined;
  const { url, close } = await serveBrowserBuild();
  process.env.HEADBADGE_URL = url;
  return close;
}
