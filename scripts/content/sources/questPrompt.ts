import type { DialogueLine } from '@/content/types';

export interface QuestPrompt {
  situation: string;
  dialogue: DialogueLine[];
}

/** Splits `prompt` into its first line and `speaker：text` lines. A missing speaker is empty. */
export function parseQuestPrompt(prompt: string): QuestPrompt {
  const [situation = '', ...lines] = prompt.split('\n');
  const dialogue = lines.map((line) => {
    const separatorIndex = line.indexOf('：');
    return {
      speaker: line.slice(0, Math.max(separatorIndex, 0)).trim(),
      text: line.slice(separatorIndex + 1).trim(),
    };
  });
  return { situation, dialogue };
}
