import { globSync } from 'node:fs';
import sharp from 'sharp';
import { choosePhoto, drawnDog, fixture } from '../dev/driver/photos';
import { looksAlike, photoIn, thumbnail } from '../dev/model/answers/observation';
import { outsideFile } from '../dev/outside-data';
import { expect, test } from './support/test';

const HEIC_MESSAGE = 'This HEIC photo cannot be opened here';

async function expectCleanUpload(app, model, file) {
  await model.script([{ content: { subject: 'no_dog' } }]);
  await choosePhoto(app, file);
  await expect(app.text('No dog found'), file).toBeVisible({ timeout: 40_000 });
  await app.press('Scan again');

  const sent = photoIn((await model.requests()).at(-1));
  const upright = (await sharp(file).metadata()).autoOrient;
  const scale = Math.min(1, 768 / Math.max(upright.width, upright.height));
  const { format, width, height, exif, xmp } = await sharp(sent).metadata();
  expect({ format, width, height, exif, xmp }, file).toEqual({
    format: 'jpeg',
    width: Math.round(upright.width * scale),
    height: Math.round(upright.height * scale),
  });
  const expected = await sharp(file).autoOrient().resize(width).flatten().toBuffer();
  expect(looksAlike(await thumbnail(sent), await thumbnail(expected)), `${file} is upright`).toBe(true);
}

test('rotated, small and 100-megapixel photos arrive upright, bounded and without EXIF', async ({
  app,
  model,
}) => {
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  await app.onboard({ breed: model.mark });
  await expectCleanUpload(
    app,
    model,
    await fixture('rotated.jpg', () => drawnDog().withExif(gps).withMetadata({ orientation: 6 })),
  );
  await expectCleanUpload(app, model, await fixture('small.jpg', () => drawnDog(400, 300)));
  await expectCleanUpload(app, model, await fixture('huge.jpg', () => drawnDog(12_000, 8400)));
});

test('photos as phones save them arrive the same way', async ({ app, model }) => {
  test.skip(!outsideFile('photos/formats'), 'The outside photos are absent.');
  test.slow();
  await app.onboard({ breed: model.mark });
  for (const file of globSync(`${outsideFile('photos/formats')}/**/*.*`)) {
    if (/\.hei[cf]$/.test(file)) {
      await choosePhoto(app, file);
      await expect(app.text(HEIC_MESSAGE)).toBeVisible();
      await app.press('Scan again');
    } else await expectCleanUpload(app, model, file);
  }
});

test('a file that cannot be decoded gets a message naming the cause', async ({ app, model }) => {
  await app.onboard({ breed: model.mark });
  for (const [type, message] of [
    ['jpeg', 'That photo cannot be opened'],
    ['heic', HEIC_MESSAGE],
  ]) {
    await choosePhoto(app, {
      name: `dog.${type}`,
      mimeType: `image/${type}`,
      buffer: Buffer.from('not a picture'),
    });
    await expect(app.text(message)).toBeVisible();
    await app.press('Scan again');
  }
  expect(await model.requests()).toEqual([]);
});
