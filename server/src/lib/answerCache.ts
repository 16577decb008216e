import { LRUCache } from 'lru-cache'

/** Gives the JSON that `work` would, for a question that has one answer for everyone. */
export type AnswerCache = (question: unknown, work: () => Promise<string>) => Promise<Buffer>

const MOST_BYTES = 16 * 1024 * 1024

/** An answer is reused only while `readEdition` gives what it gave before the answer was made. */
export function createAnswerCache(readEdition: () => Promise<string>): AnswerCache {
  const answers = new LRUCache<string, { edition?: string; json: Buffer }>({
    max: 2000,
    maxSize: MOST_BYTES,
    sizeCalculation: ({ json }, key) => json.length + key.length,
  })
  let lastSeen: string | undefined
  return async (question, work) => {
    const key = JSON.stringify(question)
    const known = answers.get(key)
    // A new question skips the check: at worst its answer is filed as older than it is.
    const edition = known ? (lastSeen = await readEdition()) : lastSeen
    if (known && known.edition === edition) return known.json
    const json = Buffer.from(await work())
    answers.set(key, { edition, json })
    return json
  }
}
