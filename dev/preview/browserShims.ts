import { BackHandler } from 'react-native';

// react-native-web logs an error for each Back listener; a browser has no such button.
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });

// expo-video's web player drops the promise of play(), which rejects when a pause or an unmount interrupts it.
const playMedia = HTMLMediaElement.prototype.play;
HTMLMediaElement.prototype.play = function playUnlessInterrupted() {
  return playMedia.call(this).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
};

// A phone keeps the layout of a covered screen. The web stack removes it, and a FlashList whose rows have no height
// mounts them all. A CSS rule on the `style` attribute would do the same, but doubles the cost of every animated frame.
new MutationObserver((mutations) => {
  for (const { target } of mutations) {
    if (!(target instanceof HTMLElement)) continue;
    if (target.ariaHidden !== 'true') target.style.removeProperty('visibility');
    else if (target.style.display === 'none') Object.assign(target.style, { display: 'flex', visibility: 'hidden' });
  }
}).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
