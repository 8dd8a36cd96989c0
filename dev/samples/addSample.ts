import type { Ports } from '../../src/ports/Ports';
import { createServices } from '../../src/services/createServices';
import { DATA_SETS, type DataSetName } from './dataSets';
import { demoSample } from './demo';
import { generateSample } from './generate';
import { SAMPLE_KINDS } from './sample';

export async function addSample(
  ports: Ports,
  name: string,
  seed: number,
): Promise<void> {
  const sample =
    name in DATA_SETS
      ? generateSample(name as DataSetName, seed, ports.clock)
      : demoSample(ports.clock);
  const { records } = await createServices(ports);
  await records.write(async writer => {
    for (const kind of SAMPLE_KINDS) {
      await writer.save(kind, sample[kind]);
    }
  });
}
