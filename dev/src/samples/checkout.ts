import type { SampleContext } from './context'

export async function loadCheckoutSamples(_context: SampleContext): Promise<void> {}
