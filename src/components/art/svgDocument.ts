/** Wraps `elements` in a square SVG document whose strokes have round caps and joins. */
export function createSvgDocument(viewBoxSize: number, elements: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">
    <g stroke-linecap="round" stroke-linejoin="round">${elements}</g></svg>`;
}
