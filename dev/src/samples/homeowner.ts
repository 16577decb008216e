import type { SampleContext } from './context'

export async function loadHomeownerSamples(_context: SampleContext): Promise<void> {}
