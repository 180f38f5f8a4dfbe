import sharp from 'sharp';

import type { SceneId } from '../../src/platform/videoScenes';
import { drawAurora, drawCoast, drawRidge } from './landscapes';
import { drawSkyline } from './skyline';
import { drawStudio } from './studio';
import { SIZE } from './svg';

const SCENE_CONTENT: Record<SceneId, string> = {
  studio: drawStudio(),
  ridge: drawRidge(),
  coast: drawCoast(),
  skyline: drawSkyline(),
  aurora: drawAurora(),
};

for (const [id, content] of Object.entries(SCENE_CONTENT)) {
  const svg = Buffer.from(`<svg width="${SIZE}" height="${SIZE}">${content}</svg>`);
  void sharp(svg).jpeg({ quality: 90, mozjpeg: true }).toFile(`assets/scenes/${id}.jpg`);
}
