import type { View } from 'react-native';
import type { Size } from '../../src/domain/projection';
import type { ViewCapture } from '../../src/services/viewCapture';
import { readAsDataUri } from '../../src/utils/readAsDataUri';
import { toSvgDataUri } from './cameraScene';

const SCREEN_SCALE = 2;
const FONT_URL_PATTERN = /\/fonts\/[^"')]+/;

/** The text that each captured file shows, by its URI. */
export const capturedTexts = new Map<string, string>();

/** In react-native-web, a view's ref is its DOM element. */
function toElement(view: View): HTMLElement {
  return view as unknown as HTMLElement;
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** An SVG image loads no external resources, so the fonts are inlined. */
async function serializeRule({ cssText }: CSSRule): Promise<string> {
  const fontUrl = FONT_URL_PATTERN.exec(cssText)?.[0];
  return fontUrl
    ? cssText.replace(fontUrl, await readAsDataUri(await fetchBlob(fontUrl)))
    : cssText;
}

/** Draws `element` through an SVG foreignObject, and returns a JPEG data URI. */
async function rasterizeElement(element: HTMLElement, pixelSize: Size): Promise<string> {
  const style = document.createElement('style');
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  style.textContent = (await Promise.all(rules.map(serializeRule))).join('\n');
  const markup = [style, element].map(node => new XMLSerializer().serializeToString(node)).join('');

  const image = new Image();
  image.src = toSvgDataUri(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${element.offsetWidth}" height="${element.offsetHeight}">
      <foreignObject width="100%" height="100%">${markup}</foreignObject>
    </svg>`,
  );
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), pixelSize);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

export const fakeViewCapture: ViewCapture = {
  async captureToFile(view) {
    const element = toElement(view);
    const uri = await rasterizeElement(element, {
      width: element.offsetWidth * SCREEN_SCALE,
      height: element.offsetHeight * SCREEN_SCALE,
    });
    capturedTexts.set(uri, element.innerText.replace(/\s+/g, ' '));
    return uri;
  },
  captureToDataUri: (view, pixelSize) => rasterizeElement(toElement(view), pixelSize),
  createFormPart: fetchBlob,
};
