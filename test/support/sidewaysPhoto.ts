import sharp from 'sharp';

/**
 * As a tablet held upright takes it: stored on its side, tagged "rotate 90°" and with a location.
 * Seen the right way up, its top half is red and its bottom half blue.
 */
export function sidewaysPhoto(width = 4000, height = 3000) {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } })
    .extend({ right: width / 2, background: 'blue' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export async function describePhoto(bytes: Uint8Array) {
  const image = sharp(Buffer.from(bytes));
  const { format, width, height, exif } = await image.metadata();
  const topRight = { left: width - 1, top: 0, width: 1, height: 1 };
  const [red, , blue] = await image.extract(topRight).raw().toBuffer();
  return { format, width, height, isUpright: red > blue, hasMetadata: exif !== undefined };
}

export function uprightJpeg(width: number, height: number) {
  return { format: 'jpeg', width, height, isUpright: true, hasMetadata: false };
}
