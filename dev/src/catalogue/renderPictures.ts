// Renders the pictures that the sample range lacks, and removes those that it no longer uses.
// Arguments narrow the run to files whose names start with one of them.
import { existsSync } from 'node:fs'
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import { availableParallelism } from 'node:os'
import { photograph } from '@saoek/content/kit/photograph'
import { Tracer } from '@saoek/content/tracer/index'
import { SAMPLE_RANGE } from './range'
import { PICTURE_FOLDER, pictureFile } from './sample'
import { stageProduct } from './studio/shapes'

const SIDE = 480
const MOST_BYTES = 36_000

const looks = new Map(
  SAMPLE_RANGE.flatMap((sample) => sample.looks).map((look) => [pictureFile(look), look]),
)
const prefixes = process.argv.length > 2 ? process.argv.slice(2) : ['']

await mkdir(PICTURE_FOLDER, { recursive: true })
for (const file of await readdir(PICTURE_FOLDER))
  if (!looks.has(file)) await rm(new URL(file, PICTURE_FOLDER))

const tracer = new Tracer(Number(process.env.THREADS ?? availableParallelism()))
try {
  for (const [file, look] of looks) {
    const path = new URL(file, PICTURE_FOLDER)
    if (existsSync(path) || !prefixes.some((prefix) => file.startsWith(prefix))) continue
    const scene = Object.assign(await stageProduct(look), {
      size: [SIDE, SIDE],
      samples: 3,
      bounces: 2,
    })
    await writeFile(path, await photograph(tracer, scene.describe(), MOST_BYTES))
    console.log(file)
  }
} finally {
  await tracer.close()
}
