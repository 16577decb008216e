declare module '*.webp' {
  const asset: number
  export default asset
}

declare module '*.png' {
  const asset: number
  export default asset
}

/** Resolved when bundling, from the `PUSH_GATEWAY` setting. */
declare module 'push-gateway' {
  export const pushGateway: import('./lib/pushGateway').PushGateway | null
}
