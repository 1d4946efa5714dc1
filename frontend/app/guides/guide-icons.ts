import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Ban from 'lucide-react-native/icons/ban';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Gavel from 'lucide-react-native/icons/gavel';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import ImageOff from 'lucide-react-native/icons/image-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Pill from 'lucide-react-native/icons/pill';
import Ribbon from 'lucide-react-native/icons/ribbon';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TestTube from 'lucide-react-native/icons/test-tube';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { GuideId } from '../../src/guides/guides';

export const GUIDE_ICONS: Record<GuideId, LucideIcon> = {
  'what-is-abuse': CircleQuestionMark,
  'safety-planning': Route,
  strangulation: Stethoscope,
  shelters: House,
  'phone-safety': Smartphone,
  'keeping-evidence': Camera,
  'protection-order': ShieldCheck,
  'protection-order-breach': ShieldAlert,
  'harassment-order': Hand,
  'image-abuse': ImageOff,
  'report-to-police': FileText,
  'police-refusal': Ban,
  'bail-and-trial': Gavel,
  'victim-rights': Scale,
  maintenance: Wallet,
  'free-legal-help': Briefcase,
  'complain-about-official': Megaphone,
  'after-rape': HeartHandshake,
  'hiv-prevention': Ribbon,
  'emergency-contraception': Clock,
  contraception: Pill,
  abortion: Hospital,
  sti: TestTube,
  consent: MessageCircleHeart,
  'coping-with-trauma': Sprout,
  'suicidal-thoughts': LifeBuoy,
  'help-a-friend': Users,
  'child-abuse': Baby,
};
