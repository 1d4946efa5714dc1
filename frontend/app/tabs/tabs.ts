import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';

export const TABS = [
  { name: 'Home', icon: House, testID: 'tab-home' },
  { name: 'Vault', icon: Lock, testID: 'tab-vault' },
  { name: 'FindHelp', icon: MapPin, testID: 'tab-find-help' },
  { name: 'Chat', icon: MessageCircle, testID: 'tab-chat' },
] as const;
