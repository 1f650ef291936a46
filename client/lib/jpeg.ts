export const JPEG_TYPE = 'image/jpeg';
export const JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

export function shrinkToFit({ width, height }: ImageSize, longEdgePx: number): ImageSize {
  const scale = Math.min(1, longEdgePx / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
