export const ORIGIN: string = window.location.origin
