import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import Repeat2 from 'lucide-react-native/icons/repeat-2';

import type { Mode } from '../domain/session/session';
import type { IconSource } from '../ui/Icon';
import type { Tint } from '../ui/theme';

export const APPEARANCE_BY_MODE: Record<Mode, { icon: IconSource; tint: Tint }> = {
  ACTIVE: { icon: Mic, tint: 'primary' },
  AMBIENT: { icon: Headphones, tint: 'violet' },
  FOLLOW: { icon: Repeat2, tint: 'warning' },
  TAP: { icon: Pointer, tint: 'blue' },
};
