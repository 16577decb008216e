import type { SampleContext } from './context'

export async function loadCatalogueSamples(_context: SampleContext): Promise<void> {}
