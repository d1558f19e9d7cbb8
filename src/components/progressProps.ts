import { clamp } from '@topoff/core/numbers';

/** From 0 to 1. A target of zero gives NaN, which counts as nothing done. */
export function clampProgress(progress: number): number {
  return clamp(progress || 0, 0, 1);
}

export function progressProps(label: string, progress: number, valueText?: string) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
    'aria-valuetext': valueText,
  } as const;
}
