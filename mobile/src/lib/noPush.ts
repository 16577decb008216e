import type { PushGateway } from './pushGateway'

/** A build without a gateway has the inbox alone. */
export const pushGateway: PushGateway | null = null
