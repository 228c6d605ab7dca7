const TOGGLES = '[role=checkbox], [role=radio], [role=switch], [role=tab]';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** The keys that people expect of controls, and that react-native-web leaves out. */
export function listenForControls() {
  addEventListener('keydown', onKeyDown, true);
  return () => removeEventListener('keydown', onKeyDown, true);
}

function onKeyDown(event: KeyboardEvent) {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || event.isComposing) return;
  if (key === ' ' && target.matches(TOGGLES) && !target.matches('button, input')) {
    event.preventDefault();
    if (!event.repeat) target.click();
  }

  const step = STEPS[key];
  const sheet = target.closest('[aria-modal="true"]');
  if (!step || !sheet || target.matches('textarea, input:not([inputmode=search])')) return;
  const stops = [
    ...sheet.querySelectorAll<HTMLElement>('button:enabled, input[inputmode=search]'),
  ].filter((stop) => stop.tabIndex >= 0);
  event.preventDefault();
  stops.at((stops.indexOf(target) + step) % stops.length)?.focus();
}
