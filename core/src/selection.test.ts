import { expect, test } from 'vitest';

import { buildSkin } from '../test/builders';
import { getSelectionMedia } from './selection';

const { levels, variants } = buildSkin();
const SKIN = buildSkin({
  imageUrl: 'base.png',
  levels: levels.map((level) => ({ ...level, videoUrl: `level-${level.index}.mp4` })),
  variants: [
    { ...variants[0], id: 'red', imageUrl: 'red.png', videoUrl: 'red.mp4' },
    { ...variants[1], id: 'black', imageUrl: 'black.png' },
  ],
});

test.each([
  [2, null, { imageUrl: 'base.png', videoUrl: 'level-2.mp4', isVideoOfOtherColor: false }],
  [4, 'red', { imageUrl: 'red.png', videoUrl: 'red.mp4', isVideoOfOtherColor: false }],
  [4, 'black', { imageUrl: 'black.png', videoUrl: 'level-4.mp4', isVideoOfOtherColor: true }],
])('picks the media of level %i with variant %s', (levelIndex, variantId, expectedMedia) => {
  expect(getSelectionMedia(SKIN, { levelIndex, variantId })).toEqual(expectedMedia);
});
