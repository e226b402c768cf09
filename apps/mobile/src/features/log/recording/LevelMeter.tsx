import type { ReactElement } from 'react';
import { Column, Row } from '../../../ui/layout/Box';

const BAR_WIDTH = 5;
const RECENT_BAR_COUNT = 12;

export function LevelMeter({ levels, height }: { levels: number[]; height: number }): ReactElement {
  return (
    <Row aria-hidden justify="space-between" style={{ height }}>
      {levels.map((level, index) => (
        <Column
          key={index}
          fill={index >= levels.length - RECENT_BAR_COUNT ? 'text' : 'border'}
          radius="round"
          style={{ width: BAR_WIDTH, height: Math.max(BAR_WIDTH, level * height) }}
        />
      ))}
    </Row>
  );
}
