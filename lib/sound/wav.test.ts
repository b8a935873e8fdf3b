import { encodeWav } from './wav';

test('the header describes mono 16-bit PCM, and overloud samples are clipped', () => {
  const wav = Buffer.from(encodeWav(Float32Array.of(0, 0.5, -1, 3), 48_000));
  expect(wav.toString('hex', 0, 44)).toBe(
    '524946462c00000057415645666d7420100000000100010080bb000000770100020010006461746108000000',
  );
  expect([44, 46, 48, 50].map((at) => wav.readInt16LE(at))).toEqual([0, 16_384, -32_767, 32_767]);
});
