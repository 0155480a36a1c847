const INSETS_PATTERN = /^\d+,\d+,\d+,\d+$/;

function setInsets(insets: string): void {
  if (!INSETS_PATTERN.test(insets)) {
    throw new Error(`Invalid insets: expected top,right,bottom,left in pixels, received ${insets}`);
  }
  const lengths = insets.split(',').map(inset => `${inset}px`);
  document.documentElement.style.setProperty('--safe-area-insets', lengths.join(' '));
}

/** Applies the `insets` query parameter, then each value that the phone frame sends on rotation. */
export function trackSafeAreaInsets(query: URLSearchParams): void {
  setInsets(query.get('insets') ?? '0,0,0,0');
  window.addEventListener('message', event => {
    if (event.origin === location.origin && typeof event.data?.insets === 'string') {
      setInsets(event.data.insets);
    }
  });
}
