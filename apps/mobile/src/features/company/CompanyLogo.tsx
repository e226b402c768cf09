import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/feedback/IconTile';
import { ImageTile } from '../../ui/feedback/ImageTile';
import { useLogoSource } from './use-logo-source';

export function CompanyLogo({ size }: { size: number }): ReactElement {
  const source = useLogoSource();
  return source ? (
    <ImageTile size={size} source={source} contentFit="contain" />
  ) : (
    <IconTile icon={Building2} size={size} />
  );
}
