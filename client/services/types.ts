import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** `denied` means that the system shows no further prompt: only its settings can grant the permission. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export type AppConfig = {
  /** Base address of the API, without a trailing slash. */
  apiUrl: string;
  privacyUrl: string;
  termsUrl: string;
};

export type IdentityProvider = 'apple' | 'google';

export type IdentityCredential = { provider: IdentityProvider; identityToken: string; authorizationCode?: string };

export type IdentityService = {
  /** Resolves with null when the user cancels. */
  signIn(provider: IdentityProvider): Promise<IdentityCredential | null>;
};

export type TokenStorage = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type ConnectivityService = {
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

type AppStateService = {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

/** Mono PCM. `sampleRate` is the device's actual rate, which can differ from the requested 16 kHz. */
export type PcmBuffer = { samples: Int16Array<ArrayBuffer>; sampleRate: number };

export type RecordingOptions = {
  /** A unique name ending in `.wav`. The file is valid at every instant, so it survives a killed process. */
  fileName: string;
  onBuffer(buffer: PcmBuffer): void;
  /** A call or a switch to another app ended the recording. The file is kept, and `stop` still resolves. */
  onInterruption(): void;
};

/** Counts the samples passed to `onBuffer`. */
export type RecordingResult = { sampleCount: number; durationSeconds: number };

export type Recording = {
  /** Releases the microphone and closes the file. Idempotent; `onBuffer` is never called after it resolves. */
  stop(): Promise<RecordingResult>;
};

export type RecorderService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when the microphone is unavailable, for instance during a call. */
  startRecording(options: RecordingOptions): Promise<Recording>;
};

/** `uri` is valid only until the app restarts: never persist it. `size` is in bytes. */
export type LocalFile = { uri: string; name: string; mimeType: string; size: number };

export type FileWriter = {
  /** Await each call before the next one. */
  write(chunk: Uint8Array): Promise<void>;
  close(): Promise<LocalFile>;
};

/** Pickers resolve with null when the user cancels. Images come back as a JPEG or PNG of bounded dimensions. */
export type FileService = {
  /** Picks a PDF or an image. */
  pickDocument(): Promise<LocalFile | null>;
  pickImage(): Promise<LocalFile | null>;
  /** Rejects with `CameraPermissionError` when access to the camera is refused. */
  takePhoto(): Promise<LocalFile | null>;
  /** Returns the value to append to a `FormData`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  /** Writes the body of a successful API response to a temporary file. */
  saveDownload(response: Response, name: string): Promise<LocalFile>;
  /** Opens a temporary file for writing in chunks. */
  createWriter(name: string, mimeType: string): Promise<FileWriter>;
  deleteFile(file: LocalFile): Promise<void>;
  getRecording(fileName: string): Promise<LocalFile | null>;
  deleteRecording(fileName: string): Promise<void>;
  /** Deletes every recording and temporary file. */
  clearFiles(): Promise<void>;
};

export type PlanId = 'monthly' | 'yearly';

export type Plan = { id: PlanId; displayPrice: string; priceCents: number; currency: string };

export type StorePurchase = {
  store: 'apple' | 'google';
  transactionId: string;
  /** The proof of possession that the server verifies: Apple's signed transaction, or Google Play's token. */
  purchaseToken: string | null;
};

export type PurchaseOutcome = { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

/** Every method rejects when the store fails or is unreachable. */
export type BillingService = {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** Resolves with an empty list when there is nothing to restore. */
  restore(): Promise<StorePurchase[]>;
  /** Call only after the server has accepted `purchase`: until then the store delivers it again. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Delivers purchases outside `purchase`: those left unfinished, approved after `pending`, or renewed. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
};

export type PushData = Record<string, unknown>;

export type PushService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the Expo push token. Rejects offline, and in a build without an EAS project id. */
  getToken(): Promise<string>;
  /** Also delivers, once, the tap that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): Unsubscribe;
  /** Delivers the notifications that arrive while the app is in the foreground. */
  subscribeToNotifications(listener: (data: PushData) => void): Unsubscribe;
};

export type MailDraft = { subject: string; body: string; recipients?: string[]; attachments: LocalFile[] };

/** A dismissed system sheet is not an error. */
export type SharingService = {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  printFile(file: LocalFile): Promise<void>;
  canComposeMail(): Promise<boolean>;
  composeMail(draft: MailDraft): Promise<void>;
  copyText(text: string): Promise<void>;
};

export type LinkingService = {
  openSettings(): Promise<void>;
  /** Opens an `https:`, `tel:`, `sms:` or `mailto:` address. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
};

export type PdfViewProps = { file: LocalFile; accessibilityLabel: string; onError(): void };

export type SignaturePadHandle = { clear(): void };

export type SignaturePadProps = {
  ref?: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  penColor: string;
  backgroundColor: string;
  /** Receives the PNG as bare base64 after each stroke, and null after `clear`. */
  onChange(imageBase64: string | null): void;
  /** A parent scroll view must be disabled while `isDrawing` is true. */
  onDrawingChange(isDrawing: boolean): void;
  /** Must give the pad a height. */
  style: StyleProp<ViewStyle>;
};

/** Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  onChange(date: string): void;
  /** The picker has closed itself, with or without a change. */
  onDismiss(): void;
};

export type AppleSignInButtonProps = { height: number; isDarkTheme: boolean; onPress(): void };

/** Everything that touches the device, the network or a store. An entry point hands it to `<App>`. */
export type Services = {
  config: AppConfig;
  fetch: (input: string | Request, init?: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  generateId: () => string;
  identity: IdentityService;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  connectivity: ConnectivityService;
  appState: AppStateService;
  recorder: RecorderService;
  files: FileService;
  billing: BillingService;
  push: PushService;
  sharing: SharingService;
  linking: LinkingService;
  /** Fills its parent and scrolls through the pages. */
  PdfView: ComponentType<PdfViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** An inline calendar on iOS and a dialog on Android: mount it to open it, unmount it on dismissal. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Null on Android, which has no Sign in with Apple. */
  AppleSignInButton: ComponentType<AppleSignInButtonProps> | null;
};
