import type { ComponentType } from 'react';
import type { AccessibilityInfoStatic, BackHandlerStatic } from 'react-native';
import type { DatabaseStore } from '@/db/database';
import type { ImportFile } from '@/domain/imports/importFile';
import type { Offer, PlanId } from '@/domain/subscription/plans';

/** Secure storage for one string. */
export interface TokenStore {
  get: () => Promise<string | null>;
  set: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Proof of a purchase. Only the server's ReceiptVerifier interprets `receipt`. */
export interface StorePurchase {
  receipt: string;
}

export type PurchaseResult =
  ({ status: 'purchased' } & StorePurchase) | { status: 'canceled' | 'failed' };

/** The app store's billing. Every method rejects when the store is unreachable. */
export interface Billing {
  /** Resolves to an empty list when purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Like getEntitlement, but may ask the user to sign in to the store. */
  restore(): Promise<StorePurchase | null>;
  /** Resolves to the store account's active subscription, if it has one. */
  getEntitlement(): Promise<StorePurchase | null>;
  openManagement(): Promise<void>;
}

export interface LocalNotification {
  date: Date;
  title: string;
  body: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>;
  /** Returns a function that ends the subscription. */
  subscribeToTaps(listener: () => void): () => void;
}

export interface DocumentSharing {
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, csv: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the files that were written for sharing. */
  deleteExports: () => void;
}

/** Resolves to resized JPEG files in base64, without location data. Canceling gives an empty list. */
export interface PhotoPicker {
  takePhoto(): Promise<string[] | 'denied'>;
  /** The system's picker needs no permission. */
  choosePhotos(maxCount: number): Promise<string[]>;
  /** Reads up to `maxCount` photos of a call during which the app ended, and deletes all of them. */
  recoverPhotos(maxCount: number): Promise<string[]>;
}

export interface FilePicker {
  /** Reads the file unless it is larger than `maxByteCount`, and keeps no copy. Canceling gives null. */
  chooseFile(maxByteCount: number): Promise<ImportFile | null>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  getFontScale(): number;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
}

/** What the app needs from the device. Each entry point passes its own to <App>. */
export interface PlatformServices {
  apiUrl: string;
  tokenStore: TokenStore;
  endedSessionStore: TokenStore;
  databaseStore: DatabaseStore;
  billing: Billing;
  notifications: Notifications;
  documentSharing: DocumentSharing;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  systemSettings: SystemSettings;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  backHandler: Pick<BackHandlerStatic, 'addEventListener'>;
  screenReader: Pick<AccessibilityInfoStatic, 'sendAccessibilityEvent'>;
  /** An overlay that closes itself. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
