import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useRuntime } from '../../data/runtime-context';
import { IconTile } from '../../ui/feedback/IconTile';
import { ImageTile } from '../../ui/feedback/ImageTile';
import { useCurrentMember } from '../members/current-member';

export function CompanyLogo({ size }: { size: number }): ReactElement {
  const { api } = useRuntime();
  const { logoUrl } = useCurrentMember().company;

  if (logoUrl === null) return <IconTile icon={Building2} size={size} />;
  return <ImageTile size={size} source={api.getImageSource(logoUrl)} contentFit="contain" />;
}
