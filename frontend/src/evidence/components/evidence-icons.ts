import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Video from 'lucide-react-native/icons/video';

import type { EvidenceType } from '../../vault/evidence/types';

export const EVIDENCE_ICONS: Record<EvidenceType, LucideIcon> = {
  photo: Image,
  video: Video,
  audio: Mic,
  document: FileText,
  text: PenLine,
};
