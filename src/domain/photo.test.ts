import { limitPhotoSize } from './photo';

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [1601, 1601, 1600, 1600],
  [1280, 720, 1280, 720],
])('a %d×%d picture is stored at %d×%d', (width, height, expectedWidth, expectedHeight) => {
  expect(limitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
