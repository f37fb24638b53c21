import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, mkdtempSync, rmSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const APP_DIRECTORY = path.resolve(__dirname, '../..');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript; charset=utf-8' };

/** Exports the dev entry point for the browser, and serves it on a free port. */
export async function startWebServer() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'toran-web-'));
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'];
  await promisify(execFile)('npx', ['expo', ...exportArguments], { cwd: APP_DIRECTORY });

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const requestedPath = path.join(outputDirectory, pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(outputDirectory, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.writeHead(200, { 'Content-Type': contentType }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
