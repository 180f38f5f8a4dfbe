import aurora from '../../assets/scenes/aurora.jpg';
import coast from '../../assets/scenes/coast.jpg';
import ridge from '../../assets/scenes/ridge.jpg';
import skyline from '../../assets/scenes/skyline.jpg';
import studio from '../../assets/scenes/studio.jpg';

/** In the picker's order. */
export const SCENE_IDS = ['studio', 'ridge', 'coast', 'skyline', 'aurora'] as const;

export type SceneId = (typeof SCENE_IDS)[number];

/** The images are square. `npm run scenes` draws them. */
export const VIDEO_SCENES: Record<SceneId, { label: string; image: number }> = {
  studio: { label: 'Studio', image: studio },
  ridge: { label: 'Ridge', image: ridge },
  coast: { label: 'Coast', image: coast },
  skyline: { label: 'Skyline', image: skyline },
  aurora: { label: 'Aurora', image: aurora },
};
