// Draws the icons and the splash image from the app's own figure.
import sharp from 'sharp';
import { colors } from '@/constants/theme';
import { TYPICAL_CUES } from '@shared/body/observation';
import { figureSvg } from '../art/figure-svg';
import { main } from '../launcher/process';

const IMAGES: Record<string, { width: number; fill: number; background?: string }> = {
  icon: { width: 1024, fill: 0.92, background: colors.panel },
  // Launchers may crop an adaptive icon to its central 61%.
  'adaptive-icon': { width: 1024, fill: 0.6 },
  splash: { width: 600, fill: 0.72 },
  favicon: { width: 96, fill: 1.1, background: colors.panel },
};

main(async () => {
  for (const [name, picture] of Object.entries(IMAGES)) {
    const image = sharp(figureSvg({ cues: TYPICAL_CUES.happy, ...picture }));
    await (picture.background ? image.removeAlpha() : image).toFile(`assets/images/${name}.png`);
  }
});
