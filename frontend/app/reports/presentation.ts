import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { OfficialType } from '../../src/api/generated';
import type { Report } from '../../src/reports/records';
import type { Tone } from '../../src/theme';

export const OFFICIAL_TYPE_ICONS: Record<OfficialType, LucideIcon> = {
  police: Shield,
  court: Scale,
  health: Stethoscope,
  social_services: HandHeart,
  other: Building2,
};

export const STATUS_STYLES: Record<Report['status'], { tone: Tone; icon: LucideIcon }> = {
  draft: { tone: 'neutral', icon: Pencil },
  queued: { tone: 'warning', icon: Clock },
  submitted: { tone: 'primary', icon: Send },
  received: { tone: 'success', icon: CheckCheck },
};
