export const checkoutWords = {}
