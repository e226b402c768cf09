import sharp, { type Sharp } from 'sharp';

export function createTestImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#1F3D5C' } });
}
