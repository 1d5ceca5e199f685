import { ImageCache } from './ImageCache';

it('evicts the least recently used image beyond its size limit', () => {
  const cache = new ImageCache(2_500);
  const jpeg = 'A'.repeat(1_000);
  cache.setImage('first', 'image', jpeg);
  cache.setImage('second', 'image', jpeg);
  cache.getImage('first', 'image');

  cache.setImage('third', 'image', jpeg);

  expect(
    ['first', 'second', 'third'].filter(id => cache.getImage(id, 'image')),
  ).toEqual(['first', 'third']);
});
