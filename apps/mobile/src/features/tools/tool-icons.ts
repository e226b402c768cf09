import { normalizeText, type ToolMoveKind } from '@logbook/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Drill from 'lucide-react-native/icons/drill';
import Fan from 'lucide-react-native/icons/fan';
import Hammer from 'lucide-react-native/icons/hammer';
import Hand from 'lucide-react-native/icons/hand';
import Ruler from 'lucide-react-native/icons/ruler';
import SearchCheck from 'lucide-react-native/icons/search-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Shovel from 'lucide-react-native/icons/shovel';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { IconComponent } from '../../ui/Icon';

export const MOVE_ICONS: Record<ToolMoveKind, IconComponent> = {
  take: Hand,
  handover: ArrowRightLeft,
  return: Warehouse,
  lost: SearchX,
  found: SearchCheck,
  archive: Archive,
  restore: ArchiveRestore,
};

/** The patterns match Slovak and English names after `normalizeText`. */
const ICON_RULES = [
  { icon: Hammer, pattern: /kladiv|zbijack|hammer|breaker/ },
  { icon: Drill, pattern: /vrta|skrutkova|utahova|miesadl|drill|driver/ },
  { icon: Disc3, pattern: /brusk|\bpil[ak]|rezack|flex|grinder|saw/ },
  { icon: Crosshair, pattern: /laser|nivel/ },
  { icon: Ruler, pattern: /vodovah|meter|pasmo|level|measure/ },
  { icon: Zap, pattern: /zvar|central|agregat|predlz|weld|generator/ },
  { icon: Fan, pattern: /odvlhc|ventil|ohrieva|vysava|dehumid|heater|vacuum/ },
  { icon: Shovel, pattern: /lopat|\bryl|krompac|shovel|spade/ },
];

export function getToolIcon(name: string): IconComponent {
  const normalizedName = normalizeText(name);
  return ICON_RULES.find(({ pattern }) => pattern.test(normalizedName))?.icon ?? Wrench;
}
