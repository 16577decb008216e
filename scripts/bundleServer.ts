import { readFile, rm } from 'node:fs/promises'
import { join, relative, sep } from 'node:path'
import { build, type Plugin } from 'esbuild'
import manifest from '../package.json'
import { REPOSITORY } from './exportApp'

/** A module finds its data files beside its source, and the package keeps them there. */
function keepModuleUrls(outdir: string): Plugin {
  return {
    name: 'keep module urls',
    setup(bundler): void {
      bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
        const source = JSON.stringify(relative(outdir, path).replaceAll(sep, '/'))
        const url = `new URL(${source}, import.meta.url).href`
        return {
          contents: (await readFile(path, 'utf8')).replaceAll('import.meta.url', url),
          loader: 'ts',
        }
      })
    },
  }
}

/**
 * Builds the `saoek` command and returns its path. The root's dependencies are the packages that
 * cannot be bundled, because they carry native code or data files.
 */
export async function bundleServer(outdir = join(REPOSITORY, 'dist/server')): Promise<string> {
  await rm(outdir, { recursive: true, force: true })
  const { metafile } = await build({
    absWorkingDir: REPOSITORY,
    entryPoints: { saoek: 'server/src/cli.ts' },
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    metafile: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    plugins: [keepModuleUrls(outdir)],
    banner: {
      js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
    },
  })
  const leaked = Object.keys(metafile.inputs).filter((input) => input.startsWith('dev/'))
  if (leaked.length > 0) throw new Error(`The server imports from dev/: ${leaked.join(', ')}`)
  return join(outdir, 'saoek.mjs')
}
