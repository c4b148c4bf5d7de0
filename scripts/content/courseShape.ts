export const POINT_COUNT = 200;
export const EXAMPLES_PER_LESSON = 4;
export const CHOICES_PER_QUESTION = 4;

export const QUEST_COUNT = 10;
export const SCENES_PER_QUEST = 4;
export const QUESTIONS_PER_SCENE = 10;
