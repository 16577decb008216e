import Constants from 'expo-constants'

export const VERSION: string = Constants.expoConfig?.version ?? '0.0.0'
export const RELEASE = `saoek@${VERSION}`
