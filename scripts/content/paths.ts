/** All paths are relative to the project root, which is the working directory of npm scripts. */
export const SYLLABUS_PATH = 'content/syllabus.tsv';
export const POINTS_DIRECTORY = 'content/points';
export const QUESTS_DIRECTORY = 'content/quests';
export const CLIP_MANIFESTS_DIRECTORY = 'content/clips';
export const RECORDINGS_DIRECTORY = 'content/recordings';
export const CLIPS_DIRECTORY = 'assets/audio';
export const FONT_PATH = 'assets/fonts/PretendardJP-Regular.otf';
export const GENERATED_DIRECTORY = 'src/content/generated';
