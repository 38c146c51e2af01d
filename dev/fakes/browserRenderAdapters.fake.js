import {toJpeg, toPng} from 'html-to-image';
import {FONT_URLS, FONT_WEIGHT_RANGE} from '../loadPreviewFonts';
import {createFakePdfPrinter} from './pdfPrinter.fake';
import {createFakeViewCapture} from './viewCapture.fake';

const PHONE_PIXEL_RATIO = 3;

async function createFontFaceRule([family, url]) {
  const fontBytes = await (await fetch(url)).bytes();
  const source = `url(data:font/ttf;base64,${fontBytes.toBase64()})`;
  return `@font-face {font-family: '${family}'; font-weight: ${FONT_WEIGHT_RANGE}; src: ${source};}`;
}

async function renderImage(element, format) {
  const fontFaceRules = await Promise.all(Object.entries(FONT_URLS).map(createFontFaceRule));
  const renderDataUri = format === 'jpg' ? toJpeg : toPng;
  return renderDataUri(element, {pixelRatio: PHONE_PIXEL_RATIO, fontEmbedCSS: fontFaceRules.join('')});
}

async function renderPdf(html) {
  const response = await fetch('/print', {method: 'POST', body: html});
  if (!response.ok) {
    throw new Error(`POST /print responded with status ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
}

/** Produces real image and PDF files in the browser preview. */
export const browserRenderAdapters = {
  pdfPrinter: createFakePdfPrinter(renderPdf),
  viewCapture: createFakeViewCapture(renderImage),
};
