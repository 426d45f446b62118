// Lets Node load the app's modules, for the CLI, benchmarks and screenshots.
const path = require('node:path');

require('@babel/register')({
  cwd: path.resolve(__dirname, '../..'),
  extensions: ['.js', '.jsx'],
});
