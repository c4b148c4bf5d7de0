import { z } from 'zod';

import { attachField, type FieldIssue } from '../issues';

function checkCharacters(text: string, fontCodePoints: ReadonlySet<number>): string[] {
  if (text !== text.normalize('NFC')) return ['text is not in Unicode NFC'];
  return [...new Set(text.replaceAll('\n', ''))]
    .map((character) => ({ character, codePoint: character.codePointAt(0) ?? 0 }))
    .filter(({ codePoint }) => !fontCodePoints.has(codePoint))
    .map(({ character, codePoint }) => {
      const hex = codePoint.toString(16).toUpperCase().padStart(4, '0');
      return `the font has no glyph for "${character}" (U+${hex})`;
    });
}

/** Checks normalization and font coverage of every string nested in `value`. */
export function validateCharacters(
  value: unknown,
  fontCodePoints: ReadonlySet<number>,
  fieldPath: (string | number)[] = [],
): FieldIssue[] {
  if (typeof value === 'string') {
    return attachField(z.core.toDotPath(fieldPath), checkCharacters(value, fontCodePoints));
  }
  if (typeof value !== 'object' || value === null) return [];
  const entries = Array.isArray(value) ? [...value.entries()] : Object.entries(value);
  return entries.flatMap(([key, child]) =>
    validateCharacters(child, fontCodePoints, [...fieldPath, key]),
  );
}
