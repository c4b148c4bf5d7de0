import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

/** The frame that a choice, the text field and a graded typed answer share. */
export const useAnswerStyles = createStylesHook(({ colors }) => ({
  frame: {
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  focused: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: 0 },
  correct: { borderColor: colors.success, backgroundColor: colors.successSurface },
  wrong: { borderColor: colors.error },
}));
