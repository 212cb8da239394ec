import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { PORTS } from '../../dev/addresses.js';

export const PREVIEW_URL = `http://localhost:${PORTS.metro}`;

const START_TIMEOUT_MS = 120_000;

async function fetchPreviewHtml() {
  try {
    return await (await fetch(PREVIEW_URL)).text();
  } catch {
    return null;
  }
}

async function waitUntilBundled() {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const bundlePath = (await fetchPreviewHtml())?.match(/<script src="([^"]+)"/)?.[1];
    if (bundlePath) return (await fetch(PREVIEW_URL + bundlePath)).arrayBuffer();
    await delay(500);
  }
  throw new Error(`Metro did not serve ${PREVIEW_URL} within ${START_TIMEOUT_MS} ms`);
}

/** Starts Metro on the dev entry, unless `npm run dev` runs. Resolves to its stop function. */
export async function startPreviewServer() {
  if (await fetchPreviewHtml()) return async () => {};
  const metro = spawn('npx', ['expo', 'start', '--localhost', '--port', String(PORTS.metro)], {
    cwd: new URL('../../dev', import.meta.url),
    env: {
      ...process.env,
      NODE_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });

  async function stopMetro() {
    process.kill(-metro.pid);
    await once(metro, 'exit');
  }

  try {
    await waitUntilBundled();
  } catch (error) {
    await stopMetro();
    throw error;
  }
  return stopMetro;
}
