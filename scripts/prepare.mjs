// npm runs this to pack, and to install from git, which both need the build. It also runs it after
// an install in a clone, which does not.
import { execSync } from 'node:child_process'
import { realpathSync } from 'node:fs'

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env
const packing = command === 'pack' || command === 'publish'
if (packing || realpathSync(project) !== realpathSync('.')) {
  execSync('node scripts/install.mjs && node --import tsx scripts/build.ts', {
    stdio: ['ignore', 2, 2],
  })
}
