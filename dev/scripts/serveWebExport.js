// Serves the dev entry's web export to Playwright.
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { LOOPBACK_HOST, PORTS } from '../ports';
import { assertPortAvailable } from '../tools/prerequisites';
import { runScript } from '../tools/processes';
import { updateWebExport, WEB_EXPORT_DIRECTORY } from '../tools/webExport';

const CACHE_LIFETIME_SECONDS = 3600;

runScript(async (signal) => {
  await assertPortAvailable('web', PORTS.web);
  await updateWebExport(signal);

  // A reused page recompiles the bundle unless it comes from the browser's cache.
  const server = createServer(sirv(WEB_EXPORT_DIRECTORY, { single: true, maxAge: CACHE_LIFETIME_SECONDS }));
  await once(server.listen({ port: PORTS.web, host: LOOPBACK_HOST, signal }), 'close');
});
