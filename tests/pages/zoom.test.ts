import {
  panBy,
  stageFor,
  UNZOOMED,
  zoomTo,
} from '../../src/pages/picture/zoom';

const stage = stageFor({ width: 300, height: 600 }, 3 / 2);

test('a picture opens whole, whichever way the phone is held', () => {
  expect(stage.picture).toEqual({ width: 300, height: 200 });
  expect(stageFor({ width: 600, height: 300 }, 3 / 2).picture).toEqual({
    width: 450,
    height: 300,
  });
});

test('zoom stays between 1x and 5x', () => {
  expect(
    [0.2, 9].map(wanted => zoomTo(UNZOOMED, wanted, 150, 300, stage).scale),
  ).toEqual([1, 5]);
});

test('the point under the fingers stays there', () => {
  // 50 right of the centre and 20 below it become 250 and 100, so the picture moves back 200 and 80.
  expect(zoomTo(UNZOOMED, 5, 200, 320, stage)).toEqual({
    scale: 5,
    x: -200,
    y: -80,
  });
});

test('a pan stops at the picture’s edges', () => {
  expect(panBy({ scale: 5, x: 0, y: 0 }, 9999, -9999, stage)).toEqual({
    scale: 5,
    x: 600,
    y: -200,
  });
});
