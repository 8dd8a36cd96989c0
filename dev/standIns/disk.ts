import { createSwitch } from '../switches';

export const disk = createSwitch<'working' | 'full' | 'unreadable'>(
  'disk',
  'working',
);

export function refuseIfFull(): void {
  if (disk.get() === 'full') {
    throw new Error('The disk is full.');
  }
}

export function refuseIfUnreadable(): void {
  if (disk.get() === 'unreadable') {
    throw new Error('The disk can’t be read.');
  }
}
