const MEDIA_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

/**
 * expo-audio's browser player drops the promise of `HTMLMediaElement.play()`, which rejects when a
 * clip is replaced while loading, or when music starts before the first tap.
 */
export function ignoreMediaRejections(): void {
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
