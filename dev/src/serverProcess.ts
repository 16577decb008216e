import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import type { Variables } from '@saoek/server/config/settings'
import { REPOSITORY } from './places'

export interface ServerProcess {
  origin: string
  pid: number
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

/** Node's arguments for the `saoek` command, run from its source. */
export const SAOEK_FROM_SOURCE = ['--import', 'tsx', join(REPOSITORY, 'server/src/cli.ts')]

/** `saoek start` in a process of its own, on a free port unless told. */
export function spawnServer(
  variables: Variables,
  command = SAOEK_FROM_SOURCE,
  place: Pick<SpawnOptions, 'cwd' | 'env'> = {},
): Promise<ServerProcess> {
  const env = {
    ...process.env,
    PORT: '0',
    PUBLIC_ORIGIN: 'http://localhost',
    RATE_LIMITS: 'off',
    ...variables,
  }
  const child = spawn(process.execPath, [...command, 'start'], {
    cwd: REPOSITORY,
    env,
    ...place,
    stdio: ['ignore', 'ignore', 'pipe'],
  })
  const exited = once(child, 'exit').then(([code]) => code)
  const killWithParent = (): boolean => child.kill('SIGKILL')
  process.once('exit', killWithParent)
  void exited.then(() => process.off('exit', killWithParent))

  function stop(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal)
    return exited
  }

  return new Promise((listening, failed) => {
    let said = ''
    child.stderr.on('data', (text) => {
      const port = (said += text).match(/listening on .*:(\d+)\s/)?.[1]
      if (port) listening({ origin: `http://127.0.0.1:${port}`, pid: child.pid!, stop })
    })
    void exited.then(() => failed(new Error(`The server stopped: ${said}`)))
  })
}
