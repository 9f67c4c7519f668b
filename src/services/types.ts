import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { DeviceNotifications, PushGateway } from './notifications';
import type { OpenSocket } from './socket';

export type TokenStorage = {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type Sharing = {
  shareText(message: string): Promise<void>;
  shareImage(uri: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  /** Called when a picker that is a dialog closes. An inline picker never calls it. */
  onClose(): void;
};

/** Everything that differs between a phone, the browser preview and a test. Each entry point supplies its own. */
export type Services = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  /** Null in a build that has no store adapter. */
  billing: Billing | null;
  sharing: Sharing;
  openSocket: OpenSocket;
  notifications: DeviceNotifications;
  pushGateway: PushGateway;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
