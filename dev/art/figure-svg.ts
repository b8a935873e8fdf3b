import { poseFor } from '@/components/ui/figure/poses';
import { figureShapes } from '@/components/ui/figure/shapes';
import { figureColors } from '@/constants/theme';
import type { CueSet } from '@shared/body/vocabulary';
import type { Anatomy } from '@shared/contracts/dog';

interface Picture {
  cues: CueSet;
  anatomy?: Anatomy;
  width: number;
  height?: number;
  /** The share of the width that the figure's box takes. */
  fill?: number;
  background?: string;
}

/** The app's figure, centred in an SVG document. Without a background it casts no shadow. */
export function figureSvg({
  cues,
  anatomy = {},
  width,
  height = width,
  fill = 0.9,
  background,
}: Picture): Buffer {
  const scale = (width * fill) / 230;
  const paths = figureShapes(poseFor(cues, anatomy), cues, anatomy)
    .filter((shape) => background || shape.fill !== figureColors.shadow)
    .map(
      (shape) =>
        `<path ${Object.entries(shape)
          .map(([name, value]) => `${name}="${value}"`)
          .join(' ')}/>`,
    );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background ?? 'none'}"/>
    <g stroke-width="1.3" stroke-linecap="round" transform="translate(${width / 2} ${height / 2}) scale(${scale}) translate(-115 -90)">${paths.join('')}</g>
  </svg>`);
}
