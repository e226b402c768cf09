import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

export const BackIcon = isAndroid ? ArrowLeft : ChevronLeft;
export const MoreIcon = isAndroid ? EllipsisVertical : Ellipsis;
export const ShareIcon = isAndroid ? Share2 : Share;
