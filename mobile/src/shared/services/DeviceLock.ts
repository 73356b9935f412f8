/** `unavailable` means that the phone has no passcode. */
type AuthenticationResult = 'confirmed' | 'refused' | 'unavailable';

export interface DeviceLock {
  /** Asks for the phone's biometrics or passcode. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Blanks the app's thumbnail in Android's recent apps. Returns the function that restores it. */
  hideAppThumbnail(): () => void;
}
