/** Each camera or screen is one of these colours, which identifies it after decoding. */
export const COLORS = {
  rose: [190, 110, 120],
  blue: [80, 120, 180],
  olive: [160, 150, 80],
  green: [60, 150, 120],
  violet: [140, 90, 200],
  white: [245, 245, 245],
};

const COLOR_TOLERANCE = 28;

/**
 * Runs in the page. The camera becomes a moving figure on `color`, and the screen a white chart.
 * `grain` adds noise, so that an encoder reaches its bitrate as it does with a real camera.
 */
function installVideoProbe({ color, screenColor, grain, cameraFrameRate }) {
  window.videoProbe = { tracks: [] };

  function captureCanvas({ width, height, frameRate }, drawFrame) {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d', { alpha: false });
    const stream = canvas.captureStream(frameRate);
    const [track] = stream.getVideoTracks();
    const timer = setInterval(
      () => (track.readyState === 'live' ? drawFrame(context, canvas) : clearInterval(timer)),
      1000 / frameRate,
    );
    window.videoProbe.tracks.push(track);
    return stream;
  }

  function drawFigure(context, { width, height }) {
    context.fillStyle = `rgb(${color})`;
    context.fillRect(0, 0, width, height);
    const x = width / 2 + 8 * Math.sin(Date.now() / 400);
    context.fillStyle = 'rgb(10 10 40 / 35%)';
    context.beginPath();
    context.arc(x, height * 0.45, height * 0.17, 0, 2 * Math.PI);
    context.roundRect(x - height * 0.34, height * 0.66, height * 0.68, height, height * 0.3);
    context.fill();
    for (let index = 0; index < grain; index += 1) {
      context.fillRect(Math.random() * width, (0.2 + Math.random()) * height, 12, 12);
    }
  }

  function drawChart(context, { width, height }) {
    context.fillStyle = `rgb(${screenColor})`;
    context.fillRect(0, 0, width, height);
    context.fillStyle = 'rgb(68 80 206)';
    context.font = 'bold 40px sans-serif';
    context.fillText('Arrivals by hour', 40, 220);
    [90, 160, 300, 460, 330, 190 + (Date.now() % 20)].forEach((barHeight, index) =>
      context.fillRect(40 + index * 80, 800 - barHeight, 60, barHeight),
    );
  }

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async constraints =>
    constraints.video?.width
      ? captureCanvas({ ...constraints.video, frameRate: cameraFrameRate }, drawFigure)
      : getUserMedia(constraints);
  navigator.mediaDevices.getDisplayMedia = async () =>
    captureCanvas({ width: 540, height: 900, frameRate: 5 }, drawChart);
}

/** The default frame rate is low, so that three software encoders fit on two cores. */
export function addVideoProbe(page, colorName: string, { grain = 0, frameRate = 4 } = {}) {
  return page.addInitScript(installVideoProbe, {
    color: COLORS[colorName],
    screenColor: COLORS.white,
    grain,
    cameraFrameRate: frameRate,
  });
}

function getColorName(pixel: number[]): string {
  const isMatch = name =>
    COLORS[name].every((value, index) => Math.abs(value - pixel[index]) < COLOR_TOLERANCE);
  return Object.keys(COLORS).find(isMatch) ?? 'other';
}

/**
 * Waits for the next decoded frame of the first video in `container`, and names the colour near its
 * top. Returns `'other'` for a colour outside `COLORS`, and `null` if no moving video is showing.
 */
export async function readVideoColor(container) {
  const pixel = await container.evaluate(async element => {
    const video = element.querySelector('video');
    const hasNewFrame = await new Promise(resolve => {
      video?.requestVideoFrameCallback(() => resolve(true));
      setTimeout(resolve, video ? 1000 : 0, false);
    });
    const cover = element.querySelector('[data-testid="video-cover"]');
    if (!hasNewFrame || (cover && getComputedStyle(cover).opacity !== '0')) {
      return null;
    }
    const context = new OffscreenCanvas(10, 10).getContext('2d');
    context.drawImage(video, 0, 0, 10, 10);
    return [...context.getImageData(1, 0, 1, 1).data];
  });
  return pixel && getColorName(pixel);
}

/** Like `readVideoColor`, for the first image in `container`. */
export async function readImageColor(container) {
  const pixel = await container.evaluate(element => {
    const image = element.querySelector('img');
    if (!image?.complete) {
      return null;
    }
    const context = new OffscreenCanvas(10, 10).getContext('2d');
    context.drawImage(image, 0, 0, 10, 10);
    return [...context.getImageData(1, 0, 1, 1).data];
  });
  return pixel && getColorName(pixel);
}

/** Counts the camera and screen captures that have not been stopped. */
export function countOpenCaptures({ page }): Promise<number> {
  return page.evaluate(
    () => window.videoProbe.tracks.filter(track => track.readyState === 'live').length,
  );
}
