import { minBy } from 'es-toolkit/array';
import { PROJECT_COLORS } from '../../constants/projectLooks';

/** Red, green and blue less their mean, so that a light shade matches its darker one. */
function tintOf(color: string): number[] | null {
  const hex = /^#([\da-f]{6}|[\da-f]{3})/i.exec(color)?.[1];
  const levels = hex
    ? hex
        .match(hex.length === 3 ? /./g : /../g)
        ?.map(pair => parseInt(pair.padEnd(2, pair), 16))
    : /^rgba?\( ?(\d+)[, ]+(\d+)[, ]+(\d+)/i.exec(color)?.slice(1).map(Number);
  const [red = 0, green = 0, blue = 0] = levels ?? [];
  return levels?.map(level => level - (red + green + blue) / 3) ?? null;
}

/** The project colour closest to a hex or rgb() one. Only these hold a white icon legibly. */
export function nearestColor(color: string): string | undefined {
  const wanted = tintOf(color.trim());
  return wanted
    ? minBy(Object.values(PROJECT_COLORS), candidate => {
        const tint = tintOf(candidate) ?? [];
        return Math.hypot(
          ...wanted.map((level, at) => level - (tint[at] ?? 0)),
        );
      })
    : undefined;
}
