/** Screen readers speak a live region's changes, not what it was born with. */
const SETTLE_TIME = 100;
const LINGER_TIME = 5000;

/** Has a screen reader speak the text. react-native-web's own does nothing. */
export function announce(text: string): void {
  const region = document.createElement('div');
  region.setAttribute('aria-live', 'assertive');
  region.style.cssText =
    'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  document.body.append(region);
  setTimeout(() => (region.textContent = text), SETTLE_TIME);
  setTimeout(() => region.remove(), LINGER_TIME);
}
