import type { ComponentType } from 'react';
import type { RefreshControlProps, ViewStyle } from 'react-native';
import type { CalendarDate } from '../../../domain/time';

export interface CameraViewProps {
  /** The user has taken a photo and kept it. The URI is a loose file's. */
  onCapture(uri: string): void;
  onClose(): void;
}

export interface Drawing {
  /** The whole signature so far: a PNG on white, as a `data:` URI. */
  imageUri: string;
  strokes: { x: number; y: number }[][];
}

export interface SignaturePadProps {
  label: string;
  /** True while a finger is down, so that the page around the pad can stop scrolling. */
  onDrawingChange(isDrawing: boolean): void;
  onStroke(drawing: Drawing): void;
}

export interface DateInputProps {
  label: string;
  value: CalendarDate | undefined;
  earliest?: CalendarDate;
  isInvalid?: boolean;
  onChange(value: CalendarDate | undefined): void;
}

export interface PageEventsProps {
  /** Keys that act while no text field has the focus. */
  shortcuts?: Record<string, () => void>;
  /** Closing or reloading the page asks first. */
  hasUnsavedChanges?: boolean;
}

/** The few controls that each kind of device draws in its own way. */
export interface DeviceViews {
  /** Fills its parent: viewfinder, shutter, torch, retake and a way out. */
  CameraView: ComponentType<CameraViewProps>;
  /** Starts blank; a new `key` clears it. */
  SignaturePad: ComponentType<SignaturePadProps>;
  DateInput: ComponentType<DateInputProps>;
  /** Absent where React Native's own works. */
  RefreshControl?: ComponentType<RefreshControlProps>;
  /** Draws nothing. Absent where the app is not a page. */
  PageEvents?: ComponentType<PageEventsProps>;
  /** Hides a screen of a page but keeps its layout. Absent on a phone, and in an older browser. */
  coveredStyle?: ViewStyle;
}
