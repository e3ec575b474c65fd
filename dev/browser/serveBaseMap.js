const { readFileSync } = require('node:fs');
const path = require('node:path');
const { unzipSync } = require('fflate');

const archive = readFileSync(path.join(__dirname, '../../src/assets/map/tiles.zip'));

/** Middleware that serves each tile out of the bundled archive. */
function serveBaseMap(request, response, next) {
  const [tile] = Object.values(
    unzipSync(archive, { filter: file => `/${file.name}` === request.url }),
  );
  if (!tile) {
    next();
    return;
  }
  response.setHeader('Content-Type', 'image/png');
  response.end(tile);
}

module.exports = { serveBaseMap };
