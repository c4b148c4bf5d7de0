import { createSvgDocument } from './svgDocument';

const TROPHY = `
  <path d="M34 28H19q-2 27 22 30M86 28h15q2 27-22 30" fill="none" stroke="#E9A413" stroke-width="7"/>
  <path d="M53 72h14l3 20H50Z" fill="#E9A413"/>
  <path d="M32 16h56v26c0 20-12 34-28 34S32 62 32 42Z" fill="#FBC334"/>
  <rect x="28" y="12" width="64" height="10" rx="5" fill="#FFDA6B"/>
  <path d="M41 30v12q0 9 4 15" fill="none" stroke="#FFE9A8" stroke-width="4"/>
  <ellipse cx="61" cy="53" rx="8" ry="6.5" fill="#fff"/>
  <circle cx="51.5" cy="44" r="3.4" fill="#fff"/>
  <circle cx="57.5" cy="38.5" r="3.4" fill="#fff"/>
  <circle cx="64.5" cy="38.5" r="3.4" fill="#fff"/>
  <circle cx="70.5" cy="44" r="3.4" fill="#fff"/>
  <rect x="36" y="90" width="48" height="18" rx="6" fill="#3B6FE8"/>
  <rect x="49" y="96" width="22" height="6" rx="3" fill="#D4E4FF"/>`;

export const TROPHY_SVG = createSvgDocument(120, TROPHY);

/** Returns the trophy in `color`, with its white paw print in `pawColor`. */
export function getTrophySilhouetteSvg(color: string, pawColor: string): string {
  return TROPHY_SVG.replace(/#[0-9A-F]{6}|#fff/g, (match) => (match === '#fff' ? pawColor : color));
}
