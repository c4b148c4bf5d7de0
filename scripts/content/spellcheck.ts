import { parseArgs } from 'node:util';

import { exitOnIssues } from './issues';
import { readSourceFilesOrExit } from './sources/sourceFiles';
import { findMisspellings } from './spelling/findMisspellings';
import { loadKoreanSpellChecker } from './spelling/koreanSpellChecker';

async function main(): Promise<void> {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  const sourceFiles = readSourceFilesOrExit(files);
  const spellChecker = await loadKoreanSpellChecker();

  exitOnIssues(sourceFiles.flatMap((sourceFile) => findMisspellings(sourceFile, spellChecker)));
  console.log(`No misspellings in ${sourceFiles.length} file(s).`);
}

void main();
