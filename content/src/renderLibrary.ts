// Usage: npm run render -- [--only REGEX] [--scale 0.4] [--out FOLDER] [--threads N] [--share 1/2]
//                         [--most-kb N]
// Renders every picture whose scene has changed, covers first. It can be stopped and run again.
import { appendFileSync, existsSync, mkdirSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { PICTURE_VIEWS } from '@saoek/domain'
import { SingleBar } from 'cli-progress'
import { LIBRARY_FOLDER, readIdeas } from './index'
import { photograph } from './kit/photograph'
import { MANIFEST_FILE, readManifest } from './manifest'
import { savePicture } from './savePicture'
import { describeShot } from './scenes/shots'
import { Tracer } from './tracer/index'
import { hashScene } from './tracer/sceneData'

const MAX_BYTES = { street: 125_000, eye_level: 125_000, dusk: 100_000, cutaway: 75_000 }

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    scale: { type: 'string', default: '1' },
    out: { type: 'string', default: LIBRARY_FOLDER },
    threads: { type: 'string', default: String(availableParallelism()) },
    'most-kb': { type: 'string', default: 'Infinity' },
    share: { type: 'string', default: '1/1' },
  },
})
const [share, shares] = options.share.split('/').map(Number)
const shots = (await readIdeas(LIBRARY_FOLDER))
  .flatMap((idea) => idea.pictures.map((picture) => ({ idea, ...picture })))
  .filter(({ file }) => new RegExp(options.only).test(file))
  .sort((a, b) => PICTURE_VIEWS.indexOf(a.view) - PICTURE_VIEWS.indexOf(b.view))
  .filter((_, index) => index % shares === share - 1)

mkdirSync(join(options.out, 'pictures'), { recursive: true })
appendFileSync(join(options.out, MANIFEST_FILE), '')
const rendered = await readManifest(options.out)

const progress = new SingleBar({
  format: '{bar} {value}/{total}, {eta_formatted} left: {file}',
  noTTYOutput: true,
  notTTYSchedule: 60_000,
})
const tracer = new Tracer(Number(options.threads))
progress.start(shots.length, 0, { file: '' })
try {
  for (const { idea, view, file } of shots) {
    const path = join(options.out, 'pictures', file)
    const scene = describeShot(idea, view, Number(options.scale))
    const hash = hashScene(scene)
    if (rendered.get(file)?.scene !== hash || !existsSync(path)) {
      const maxBytes = Math.min(MAX_BYTES[view], Number(options['most-kb']) * 1000)
      await savePicture(options.out, file, hash, await photograph(tracer, scene, maxBytes))
    }
    progress.increment({ file })
  }
} finally {
  progress.stop()
  await tracer.close()
}
