import {once} from 'node:events';
import {createServer, get} from 'node:http';
import {parseArgs} from 'node:util';
import Metro from 'metro';
import {metroConfig} from './metroConfig.mjs';
import {serveStaticFile} from './staticFiles.mjs';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8090;
const BUNDLE_PATH = '/bundle.js';

const {values: flags} = parseArgs({options: {production: {type: 'boolean', default: false}}});
const bundleQuery = new URLSearchParams({
  platform: 'web',
  dev: !flags.production,
  minify: flags.production,
});

const {middleware: serveBundle} = await Metro.createConnectMiddleware(metroConfig);
const server = createServer((request, response) => {
  if (request.url === BUNDLE_PATH) {
    request.url = `/dev/index.bundle?${bundleQuery}`;
  }
  serveBundle(request, response, () => serveStaticFile(request, response));
});
server.listen(Number(process.env.PORT || DEFAULT_PORT), HOST);
await once(server, 'listening');
const origin = `http://${HOST}:${server.address().port}`;

console.log('Building the preview. The first build takes about a minute.');
const [bundleResponse] = await once(get(origin + BUNDLE_PATH), 'response');
bundleResponse.resume();
if (bundleResponse.statusCode !== 200) {
  console.error(`The build failed: ${BUNDLE_PATH} returned status ${bundleResponse.statusCode}.`);
  process.exit(1);
}

console.log(
  `\nHomestretch is ready.\n  App:          ${origin}/\n  Phone frame:  ${origin}/phone\n`,
);
