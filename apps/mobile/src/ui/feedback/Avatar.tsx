import type { ReactElement } from 'react';
import { Square } from '../layout/Box';
import { Text } from '../Text';
import { getIdentityFill } from '../theme/colors';

interface AvatarProps {
  member: { uid: string; displayName: string };
  size?: number;
}

function getInitials(displayName: string): string {
  const initials = displayName.split(/\s+/).map((word) => Array.from(word)[0]);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ member, size = 40 }: AvatarProps): ReactElement {
  return (
    <Square aria-hidden size={size} radius="round" style={{ backgroundColor: getIdentityFill(member.uid) }}>
      <Text
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(member.displayName)}
      </Text>
    </Square>
  );
}
