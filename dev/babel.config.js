// Metro reads the Babel configuration of its project root, which is this directory.
module.exports = require('../babel.config');
