const { baseConfig } = require('../mobile/metroBase')

const config = baseConfig(__dirname)
config.resolver.assetExts.push('wasm')

module.exports = config
