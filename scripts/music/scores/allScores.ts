import type { Score } from '../score';
import { AFTERNOON_CAFE } from './afternoonCafe';
import { MORNING_GARDEN } from './morningGarden';
import { NIGHT_RIVER } from './nightRiver';

export const SCORES: Score[] = [MORNING_GARDEN, AFTERNOON_CAFE, NIGHT_RIVER];
