import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { runExpoExport } from './runExpoExport';

/** Exports `projectDirectory` for the browser in production mode and serves it on loopback. */
export async function serveWebBuild(projectDirectory: string, port: number): Promise<Server> {
  // Expo requires the output directory to be inside the project.
  const outputDirectory = path.join(projectDirectory, 'dist');
  runExpoExport(projectDirectory, outputDirectory, ['--platform', 'web']);
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: outputDirectory }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
