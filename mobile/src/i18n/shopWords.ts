export const shopWords = {}
