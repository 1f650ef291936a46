const WANTED_SIZE = { width: { ideal: 2560 }, height: { ideal: 1920 } };

async function firstFrame(video: HTMLVideoElement): Promise<void> {
  if (video.readyState === video.HAVE_ENOUGH_DATA) return;
  await new Promise((resolve) => video.addEventListener('canplaythrough', resolve, { once: true }));
}

/** expo-camera opens a browser's camera at 640 × 480, and calls it ready before it has a picture. */
export async function prepareCamera(): Promise<void> {
  const video = document.querySelector('video');
  if (!video) return;
  await firstFrame(video);
  const [track] = (video.srcObject as MediaStream).getVideoTracks();
  // A camera that will not change its size still takes pictures.
  await track?.applyConstraints(WANTED_SIZE).catch(() => undefined);
  await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
}
