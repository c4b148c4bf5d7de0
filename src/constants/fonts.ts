import Ionicons from '@expo/vector-icons/Ionicons';

import { FONT_BOLD, FONT_REGULAR } from './typography';

export const FONT_SOURCES = {
  [FONT_REGULAR]: require('@assets/fonts/PretendardJP-Regular.otf'),
  [FONT_BOLD]: require('@assets/fonts/PretendardJP-Bold.otf'),
  ...Ionicons.font,
};
