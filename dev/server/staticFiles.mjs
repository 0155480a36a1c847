import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PAGE_DIRECTORY = path.resolve(import.meta.dirname, '../page');
const FONT_DIRECTORY = path.resolve(import.meta.dirname, '../../assets/fonts');

const HEADERS_BY_EXTENSION = {
  '.css': {'Content-Type': 'text/css; charset=utf-8'},
  '.html': {'Content-Type': 'text/html; charset=utf-8'},
  '.ttf': {'Content-Type': 'font/ttf', 'Cache-Control': 'max-age=3600'},
};

const FILE_PATHS_BY_ROUTE = new Map([
  ['/', path.join(PAGE_DIRECTORY, 'index.html')],
  ['/phone', path.join(PAGE_DIRECTORY, 'phone.html')],
  ['/datePicker.css', path.join(PAGE_DIRECTORY, 'datePicker.css')],
  ...readdirSync(FONT_DIRECTORY).map(name => [`/fonts/${name}`, path.join(FONT_DIRECTORY, name)]),
]);

export function serveStaticFile(request, response) {
  const [route] = request.url.split('?');
  const filePath = FILE_PATHS_BY_ROUTE.get(route);
  if (filePath === undefined) {
    response.writeHead(404).end();
    return;
  }
  response.writeHead(200, HEADERS_BY_EXTENSION[path.extname(filePath)]).end(readFileSync(filePath));
}
