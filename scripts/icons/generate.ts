import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { getMascotHeadElements, getMascotSvg } from '@/components/art/mascotSvg';
import { createSvgDocument } from '@/components/art/svgDocument';
import { PALETTES } from '@/constants/colors';

const OUTPUT_DIRECTORY = 'assets/images';
const VIEW_BOX_SIZE = 200;
const HEAD = getMascotHeadElements('greeting');
const HEAD_CENTER_Y = 76;
/** The eyes, nose, mouth and inner ears, which a one-color icon cuts out. */
const CUTOUT_COLORS = ['#38261C', '#EE7468', '#FBD9C0'];

/** Centers `elements`, whose own center is at (100, `centerY`), at `scale` times their size. */
function centerElements(elements: string, centerY: number, scale: number): string {
  return `<g transform="translate(100 100) scale(${scale}) translate(-100 -${centerY})">${elements}</g>`;
}

function createSilhouette(scale: number): string {
  const maskHead = HEAD.replace(/#[0-9A-F]{6}/g, (color) =>
    CUTOUT_COLORS.includes(color) ? '#000' : '#fff',
  );
  return `<mask id="head">${centerElements(maskHead, HEAD_CENTER_Y, scale)}</mask>
    <rect width="200" height="200" fill="#fff" mask="url(#head)"/>`;
}

function writePng(
  fileName: string,
  pixelSize: number,
  elements: string,
  background?: string,
): void {
  const svg = createSvgDocument(VIEW_BOX_SIZE, elements);
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize }, background }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}

writePng('icon.png', 1024, centerElements(HEAD, HEAD_CENTER_Y, 1.2), PALETTES.light.primary);
// Android masks adaptive icons and the splash image to a circle of about two thirds of their width.
writePng('adaptive_icon.png', 1024, centerElements(HEAD, HEAD_CENTER_Y, 0.78));
writePng('monochrome_icon.png', 1024, createSilhouette(0.78));
writePng('notification_icon.png', 96, createSilhouette(1.45));
writePng('splash.png', 1024, centerElements(getMascotSvg('greeting'), 104, 0.85));
