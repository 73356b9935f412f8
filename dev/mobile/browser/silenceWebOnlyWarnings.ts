/** Prefixes of the warnings that react-native-web logs for valid React Native code. */
const WEB_ONLY_WARNINGS = [
  'Animated: `useNativeDriver` is not supported',
  'BackHandler is not supported on web',
  'Accessing element.ref was removed in React 19',
];

export function silenceWebOnlyWarnings(): void {
  for (const level of ['warn', 'error'] as const) {
    const printMessage = console[level].bind(console);
    console[level] = (message: unknown, ...details: unknown[]) => {
      if (!WEB_ONLY_WARNINGS.some((prefix) => String(message).startsWith(prefix))) {
        printMessage(message, ...details);
      }
    };
  }
}
