import type { Status } from '@ttt/core/threads/tables';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { Glyph } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';

export const statusLook: Record<Status, { icon: Glyph; tone: Tone }> = {
  in_progress: { icon: CircleDot, tone: 'warning' },
  resolved: { icon: CircleCheck, tone: 'success' },
  finished: { icon: CheckCheck, tone: 'neutral' },
};
