const { baseConfig } = require('./metroBase')

// The address is compiled into the code, so a build must not reuse what was compiled for another.
module.exports = { ...baseConfig(__dirname), cacheVersion: `server=${process.env.EXPO_PUBLIC_SERVER_URL}` }
