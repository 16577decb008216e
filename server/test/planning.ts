export { loanApplication } from '@saoek/dev/examples/planning'
export { photoOf as uploadPhoto } from '@saoek/dev/examples/scene'

export const statusesOf = (answers) => answers.map(({ status }) => status).sort()
