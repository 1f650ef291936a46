import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

const unreleased = new Set<object>();
// Loaded late, because the fakes must be in place before any Expo package is.
const files = () => jest.requireActual('expo-file-system');

class Held {
  constructor() {
    unreleased.add(this);
  }

  release() {
    unreleased.delete(this);
  }
}

class Image extends Held {
  constructor(private readonly pixels) {
    super();
    this.width = pixels.info.width;
    this.height = pixels.info.height;
  }

  async saveAsync({ format, compress }) {
    const { File, Paths } = files();
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    const image = sharp(this.pixels.data, { raw: this.pixels.info });
    file.write(await image.toFormat(format, { quality: compress * 100 }).toBuffer());
    return { uri: file.uri, width: this.width, height: this.height, base64: null };
  }
}

/** Like the Swift and Kotlin ones, it turns an image upright on loading, and will enlarge it. */
class Context extends Held {
  constructor(private readonly uri: string) {
    super();
  }

  resize(size) {
    this.size = size;
    return this;
  }

  async renderAsync() {
    const { File } = files();
    const upright = sharp(Buffer.from(await new File(this.uri).bytes())).rotate();
    const resized = upright.resize({ ...this.size, fit: 'fill' });
    return new Image(await resized.raw().toBuffer({ resolveWithObject: true }));
  }
}

export const imageModule = { Context, Image, manipulate: (uri) => new Context(uri), unreleased };
