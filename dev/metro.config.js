module.exports = require('./tools/metroConfig')(module.path);
