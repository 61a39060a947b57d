const BAR_COUNT = 48;
const BAR_PITCH = 12;
const HEIGHT = 96;

/** Two sines of unrelated periods give the uneven outline of speech. */
function getBarHeight(index: number): number {
  const amplitude = Math.abs(Math.sin(index * 0.31 + 0.4) * (0.7 + 0.3 * Math.sin(index * 1.7)));
  return 8 + amplitude * (HEIGHT - 16);
}

/** A decorative waveform in the current text colour. */
export function SoundWave({ className }: { className?: string }) {
  const path = Array.from({ length: BAR_COUNT }, (_, index) => {
    const height = getBarHeight(index);
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - height) / 2}v${height}`;
  }).join("");
  return (
    <svg className={className} viewBox={`0 0 ${BAR_COUNT * BAR_PITCH} ${HEIGHT}`} aria-hidden>
      <path d={path} stroke="currentColor" strokeWidth={5} strokeLinecap="round" />
    </svg>
  );
}
