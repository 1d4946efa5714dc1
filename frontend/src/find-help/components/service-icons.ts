import type { LucideIcon } from 'lucide-react-native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { ServiceType } from '../services';

export const SERVICE_ICONS: Record<ServiceType, LucideIcon> = {
  shelter: House,
  counselling: MessagesSquare,
  legal_aid: Scale,
  health: Stethoscope,
  police: Shield,
  care_centre: HeartHandshake,
  court: Landmark,
};
