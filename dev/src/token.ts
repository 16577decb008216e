import { signInAt } from './client'
import { DEV_PORT } from './places'

const [email] = process.argv.slice(2)
try {
  if (!email?.includes('@')) throw new Error('Usage: npm run -s dev:token -- EMAIL')
  console.log((await signInAt(`http://127.0.0.1:${DEV_PORT}`, email)).token)
} catch (error) {
  const { message, cause } = error as Error
  console.error(cause ? `Nothing answers on port ${DEV_PORT}. Start npm run dev first.` : message)
  process.exitCode = 1
}
