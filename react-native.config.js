const path = require('node:path');

module.exports = {
  dependencies: {
    'pollex-native': { root: path.join(__dirname, 'modules/pollex-native') },
  },
};
