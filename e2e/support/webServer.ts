import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { static as serveStatic } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { API_PROXY_PATH, getWebBuildDirectory, type WebBuildName } from './webBuilds';

export interface WebServer {
  url: string;
  close(): void;
}

/** Serves an exported web build on a free loopback port. */
export async function startWebServer(
  buildName: WebBuildName,
  backendUrl?: string,
): Promise<WebServer> {
  const buildDirectory = getWebBuildDirectory(buildName);
  const app = express();
  if (backendUrl !== undefined) {
    app.use(API_PROXY_PATH, createProxyMiddleware({ target: backendUrl }));
  }
  app.use(serveStatic(buildDirectory));
  app.use((_request, response) => response.sendFile('index.html', { root: buildDirectory }));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
