const MODAL_MESSAGE = /^(Accessing element\.ref|BackHandler is not supported)/;
const MEDIA_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

/**
 * expo-audio's browser player drops the promise of `HTMLMediaElement.play()`, which rejects when a
 * clip is replaced while loading, or when music starts before the first tap.
 */
function ignoreMediaRejections(): void {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (!(event.reason instanceof DOMException) || !MEDIA_ERROR_NAMES.includes(event.reason.name))
        return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}

/** react-native-modal logs two errors about react-native-web whenever a dialog opens. */
function ignoreModalMessages(): void {
  const logError = console.error;
  console.error = (message, ...details) => {
    if (!MODAL_MESSAGE.test(String(message))) logError(message, ...details);
  };
}

/** Keeps the dev error overlay closed for library errors that occur in a browser only. */
export function ignoreBrowserErrors(): void {
  ignoreMediaRejections();
  ignoreModalMessages();
}
