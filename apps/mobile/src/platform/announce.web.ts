const KEEP_MS = 20_000;

// Screen readers only watch a live region that was there before its words.
const region = Object.assign(document.createElement('div'), { role: 'log', ariaLive: 'polite' });
const host = document.body.appendChild(document.createElement('div'));
host.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
// Closed, so that scripts which read the page do not find each message twice.
host.attachShadow({ mode: 'closed' }).append(region);

export function announce(words: string): void {
  const line = Object.assign(document.createElement('p'), { textContent: words });
  region.append(line);
  setTimeout(() => line.remove(), KEEP_MS);
}
