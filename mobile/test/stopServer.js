const { once } = require('node:events')

module.exports = async function stopServer() {
  if (globalThis.saoekServer.kill()) await once(globalThis.saoekServer, 'exit')
}
