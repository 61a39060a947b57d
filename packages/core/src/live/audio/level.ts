const FLOOR_DBFS = -60;
const CEILING_DBFS = -10;
const FULL_SCALE = 32768;

export function getMeanSquare(pcm: Int16Array): number {
  let sum = 0;
  for (let index = 0; index < pcm.length; index++) sum += pcm[index]! ** 2;
  return sum / pcm.length;
}

/** Maps the RMS of `pcm` to the meter's scale: 0 at -60 dBFS and 1 at -10 dBFS. */
export function getLevel(pcm: Int16Array): number {
  const dbfs = 10 * Math.log10(getMeanSquare(pcm) / FULL_SCALE ** 2);
  return Math.min(1, Math.max(0, (dbfs - FLOOR_DBFS) / (CEILING_DBFS - FLOOR_DBFS)));
}
