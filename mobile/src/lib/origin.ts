/** The server's address, fixed when the app is built. */
export const ORIGIN: string = process.env.EXPO_PUBLIC_ORIGIN ?? ''
