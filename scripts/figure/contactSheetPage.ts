// Runs in Chromium: draws a contact sheet with the app's own scene and silhouette.
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import type { AnimationClip } from '@/core/pose/clip';
import { prepareMotion } from '@/core/pose/motion';
import { projectSilhouette } from '@/core/pose/silhouette';
import { findPeakTime, selectStillPose } from '@/core/pose/stillPose';
import { createFigureScene } from '@/lib/figure/figureScene';

export interface SheetRow {
  slug: string;
  clip: AnimationClip;
  stillTimeSec?: number;
}

declare global {
  interface Window {
    drawContactSheet: typeof drawContactSheet;
  }
}

const THEMES = {
  dark: { background: '#0A0A0A', floor: '#222D33', accent: '#00E5FF', near: '#E6ECF0', far: '#66737D' },
  light: { background: '#FFFFFF', floor: '#DDE5EA', accent: '#00E5FF', near: '#27313A', far: '#A3AFB8' },
};
type Theme = (typeof THEMES)['dark'];

interface SheetOptions {
  themeName: keyof typeof THEMES;
  frameCount: number;
  cellSizePx: number;
}

const THUMBNAIL_SIZE_PX = 44;

function appendCell(row: HTMLElement, label: string, html: string): void {
  const cell = row.appendChild(document.createElement('div'));
  cell.style.cssText = 'flex: none; position: relative; outline: 1px solid #8883; line-height: 0';
  cell.innerHTML = html;
  const caption = cell.appendChild(document.createElement('span'));
  caption.style.cssText = 'position: absolute; left: 4px; top: 2px; font: 13px sans-serif';
  caption.textContent = label;
}

function formatSilhouette({ clip, stillTimeSec }: SheetRow, theme: Theme, sizePx: number): string {
  const paths = projectSilhouette(selectStillPose(clip, stillTimeSec)).map(
    ({ d, strokeWidth, tone }) => `<path d="${d}" stroke-width="${strokeWidth}" stroke="${theme[tone]}"/>`,
  );
  const style = 'margin: 20px 4px 0; fill: none; stroke-linecap: round; stroke-linejoin: round';
  return `<svg viewBox="0 0 100 100" width="${sizePx}" style="${style}">${paths.join('')}</svg>`;
}

function drawContactSheet(rows: SheetRow[], { themeName, frameCount, cellSizePx }: SheetOptions): void {
  const theme = THEMES[themeName];
  const canvas = Object.assign(document.createElement('canvas'), { width: cellSizePx, height: cellSizePx });
  const context = canvas.getContext('webgl2');
  if (!context) throw new Error('Chromium did not create a WebGL 2 context');
  const gl = Object.assign(context, { endFrameEXP: () => context.flush() }) as ExpoWebGLRenderingContext;
  const scene = createFigureScene(gl, theme);

  function captureFrame(timeSec: number, yawOffsetDeg: number): string {
    scene.renderFrame(timeSec, yawOffsetDeg);
    return `<img width="${cellSizePx}" height="${cellSizePx}" src="${canvas.toDataURL()}">`;
  }

  document.body.replaceChildren();
  document.body.style.cssText = `margin: 0; width: max-content; background: ${theme.background}; color: ${theme.near}`;
  for (const row of rows) {
    const element = document.body.appendChild(document.createElement('div'));
    element.style.display = 'flex';
    const motion = prepareMotion(row.clip, { settle: false });
    scene.setMotion(motion);
    for (let index = 0; index < frameCount; index++) {
      const timeSec = (motion.durationSec * index) / frameCount;
      appendCell(element, index === 0 ? row.slug : `${timeSec.toFixed(2)} s`, captureFrame(timeSec, 0));
    }

    const stillTimeSec = row.stillTimeSec ?? findPeakTime(row.clip);
    const secondYawDeg = Math.abs(motion.startYawDeg) > 45 ? 10 : 90;
    appendCell(
      element,
      `${stillTimeSec.toFixed(2)} s, yaw ${secondYawDeg}°`,
      captureFrame(stillTimeSec, secondYawDeg - motion.startYawDeg),
    );
    const silhouettes = [cellSizePx * 0.7, THUMBNAIL_SIZE_PX].map((sizePx) =>
      formatSilhouette(row, theme, sizePx),
    );
    appendCell(element, 'still', silhouettes.join(''));
  }
  scene.dispose();
}

window.drawContactSheet = drawContactSheet;
