import { createStyles, radius } from '../../ui/theme';

export const useImageFrame = createStyles((colors) => ({
  frame: {
    minWidth: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}));
