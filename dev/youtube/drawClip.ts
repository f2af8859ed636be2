import { formatPreciseTime } from '../../src/domain/video/formatTime';

const STRING_COUNT = 6;
const FRET_COUNT = 9;
const BEAT_SECONDS = 0.75;
const BEATS_PER_BAR = 3;
/** The fret of each string, low to high, for Am, C, D and F. */
const CHORD_SHAPES = [
  [0, 0, 2, 2, 1, 0],
  [0, 3, 2, 0, 1, 0],
  [0, 0, 0, 2, 3, 2],
  [0, 0, 3, 2, 1, 1],
];

/** Draws one frame of a 16:9 clip: a guitar neck, a timecode and a caption. */
export function drawClip(
  canvas: HTMLCanvasElement,
  timeSeconds: number,
  caption: string,
): void {
  const context = canvas.getContext('2d');
  if (!context) {
    return;
  }
  const { width, height } = canvas;
  context.fillStyle = '#1B1917';
  context.fillRect(0, 0, width, height);
  drawNeck(context, width, height, timeSeconds);

  context.textAlign = 'center';
  context.fillStyle = '#F5F5F5';
  context.font = `${height * 0.15}px monospace`;
  context.fillText(formatPreciseTime(timeSeconds), width / 2, height * 0.25);
  context.fillStyle = '#A0A0A0';
  context.font = `${height * 0.052}px monospace`;
  context.fillText(caption.toUpperCase(), width / 2, height * 0.9);
}

function drawNeck(
  context: CanvasRenderingContext2D,
  width: number,
  height: number,
  timeSeconds: number,
): void {
  const top = height * 0.35;
  const neckHeight = height * 0.42;
  const getFretX = (fret: number) =>
    width * (0.1 + 2.1 * (1 - 2 ** (-fret / 12)));
  context.fillStyle = '#35261D';
  context.fillRect(0, top, width, neckHeight);
  for (let fret = 0; fret <= FRET_COUNT; fret += 1) {
    context.fillStyle = fret === 0 ? '#E8E0D0' : '#7A7066';
    context.fillRect(getFretX(fret), top, fret === 0 ? 8 : 3, neckHeight);
  }

  const beats = timeSeconds / BEAT_SECONDS;
  const bars = beats / BEATS_PER_BAR;
  const shape = CHORD_SHAPES[Math.floor(bars) % CHORD_SHAPES.length] ?? [];
  const pluckedIndex = Math.floor((bars % 1) * STRING_COUNT);
  shape.forEach((fret, index) => {
    const y = top + neckHeight * (1 - (index + 0.5) / STRING_COUNT);
    context.fillStyle = index === pluckedIndex ? '#FFFFFF' : '#A89C8C';
    context.fillRect(0, y, width, 3.5 - index * 0.4);
    if (fret > 0) {
      context.fillStyle = '#FF8E6E';
      context.beginPath();
      context.arc(
        getFretX(fret) - width * 0.035,
        y + 1,
        height * 0.028,
        0,
        2 * Math.PI,
      );
      context.fill();
    }
  });
}
