/** `unavailable` means that the phone has no passcode. */
export type UnlockResult = 'confirmed' | 'refused' | 'unavailable';

export interface DeviceLock {
  /** Asks for the phone's biometrics or passcode. */
  confirmOwner(promptMessage: string): Promise<UnlockResult>;
}
