import { loadModule } from 'hunspell-asm';

import type { SpellChecker } from './findMisspellings';

export async function loadKoreanSpellChecker(): Promise<SpellChecker> {
  // dictionary-ko uses top-level await, so a CommonJS module cannot import it statically.
  const { default: dictionary } = await import('dictionary-ko');
  const factory = await loadModule();
  const hunspell = factory.create(
    factory.mountBuffer(dictionary.aff, 'ko.aff'),
    factory.mountBuffer(dictionary.dic, 'ko.dic'),
  );
  return (word) => hunspell.spell(word);
}
