/** `unavailable` means that the phone has no passcode. */
type AuthenticationResult = 'confirmed' | 'refused' | 'unavailable';

export interface DeviceLock {
  /** Asks for the phone's biometrics or passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}
