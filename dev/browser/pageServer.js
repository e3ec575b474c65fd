const path = require('node:path');
const connect = require('connect');
const serveStatic = require('serve-static');
const { serveBaseMap } = require('./serveBaseMap');

const DEFAULT_API_PORT = 8080;

/** Creates the middleware that serves everything of the preview but its bundles. */
function createPageServer() {
  const apiUrl = `http://127.0.0.1:${process.env.PORT || DEFAULT_API_PORT}`;
  return connect()
    .use(serveStatic(path.join(__dirname, 'public')))
    .use('/fonts', serveStatic(path.join(__dirname, '../../src/assets/fonts')))
    .use('/base-map', serveBaseMap)
    .use('/settings.js', (_request, response) => {
      response.setHeader('Content-Type', 'text/javascript');
      response.end(`window.sunslateApiUrl ??= ${JSON.stringify(apiUrl)};`);
    });
}

module.exports = { createPageServer };
