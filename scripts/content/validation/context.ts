import ioniconsGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { openSync, type Font } from 'fontkit';

import { FONT_PATH } from '../paths';
import { readSyllabus, type SyllabusPoint } from '../sources/syllabus';

/** The data outside a source file that its rules refer to. */
export interface ValidationContext {
  syllabus: SyllabusPoint[];
  fontCodePoints: ReadonlySet<number>;
  iconNames: ReadonlySet<string>;
}

export function loadValidationContext(): ValidationContext {
  return {
    syllabus: readSyllabus(),
    fontCodePoints: new Set((openSync(FONT_PATH) as Font).characterSet),
    // The `Ionicons` component exposes the same map, but importing it requires React Native.
    iconNames: new Set(Object.keys(ioniconsGlyphMap)),
  };
}
