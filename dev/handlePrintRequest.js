const path = require('node:path');
const {text: readText} = require('node:stream/consumers');
const {chromium} = require('@playwright/test');
const {findChromium} = require('./findChromium');

const FONT_DIRECTORY = path.join(__dirname, '../assets/fonts');

function serveFont(route) {
  return route.fulfill({path: path.join(FONT_DIRECTORY, path.basename(route.request().url()))});
}

async function printPdf(html) {
  const browser = await chromium.launch({executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic']});
  try {
    const page = await browser.newPage({javaScriptEnabled: false, offline: true});
    await page.route('**/fonts/*.ttf', serveFont);
    await page.setContent(html);
    return await page.pdf({preferCSSPageSize: true});
  } finally {
    await browser.close();
  }
}

/** Middleware of the preview's server. A page cannot print itself to a file, so it posts HTML and receives a PDF. */
async function handlePrintRequest(request, response, next) {
  try {
    response.type('application/pdf').send(await printPdf(await readText(request)));
  } catch (error) {
    next(error);
  }
}

module.exports = {handlePrintRequest};
