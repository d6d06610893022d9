import { once } from 'node:events'
import { createServer } from 'node:http'

import sirv from 'sirv'

import type { AddressInfo } from 'node:net'

export interface PreviewServer {
  url: string
  close: () => void
}

/** Serves `dist/` on loopback only. Port 0 takes any free one. */
export async function servePreview(port = 0): Promise<PreviewServer> {
  const server = createServer(sirv('dist', { single: true, dev: true })).listen(port, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}
