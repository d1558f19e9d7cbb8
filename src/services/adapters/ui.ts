import type { ComponentType } from 'react';

export interface Haptics {
  step(): void;
  saved(): void;
  targetMet(): void;
}

/** Mounted while it is open. Values are `YYYY-MM-DD` or `HH:mm`. */
export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange(value: string): void;
  /** Called when a picker that is a dialog of its own (Android's) has closed. */
  onClose(): void;
}

export interface SkeletonProps {
  /** The height of each full-width block, from the top down. */
  heights: readonly number[];
}

/** The adapters that components draw with. */
export interface UiAdapters {
  haptics: Haptics;
  Picker: ComponentType<PickerProps>;
  Skeleton: ComponentType<SkeletonProps>;
}
