import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'

const MIN_NODE_VERSION = '20.20'

export function checkNodeVersion(version = process.versions.node): void {
  if (version.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new Error(`Node ${MIN_NODE_VERSION} or later is required. This is Node ${version}.`)
  }
}

export function checkFfmpeg(): void {
  if (spawnSync('ffmpeg', ['-version']).status !== 0) {
    throw new Error('FFmpeg was not found. Install it, and put ffmpeg on PATH.')
  }
}

export async function checkPortIsFree(settingName: string, host: string, port: number) {
  const server = createServer().listen(port, host)
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${settingName}.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and ${settingName}.`
    )
  })
  await once(server.close(), 'close')
}
