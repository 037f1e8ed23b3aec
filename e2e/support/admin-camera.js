import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { getLaunchOptions } from './chromium.js';

const FRAME = { width: 1280, height: 720, channels: 3, background: '#666666' };
// The scanner reads a centred square of two thirds of the frame's height.
const SUBJECT_SIZE_PX = 450;

/** Launches a Chromium whose fake camera shows `image` in the middle of its frame. */
export async function launchCameraBrowser(image, outputDirectory) {
  const videoPath = path.join(outputDirectory, 'camera.mjpeg');
  const input = await sharp(image)
    .resize(SUBJECT_SIZE_PX, SUBJECT_SIZE_PX, { fit: 'inside' })
    .toBuffer();
  await mkdir(outputDirectory, { recursive: true });
  await sharp({ create: FRAME }).composite([{ input }]).jpeg().toFile(videoPath);
  return chromium.launch(
    getLaunchOptions([
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
}
