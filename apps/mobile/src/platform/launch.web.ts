// Sets up `import()`, which `prepare` may use.
import 'expo';
import type { Launch } from './launch';

/**
 * Not from the bundle's top level. react-native-web throws and catches an error as it loads, and
 * while a debugger is attached Chromium parses the whole bundle again to describe such a stack.
 */
export function launch({ prepare, start }: Launch): void {
  queueMicrotask(() => {
    loadLocaleData();
    void prepare().finally(start);
  });
}

/**
 * The first date that a page formats costs as much as a hundred later ones, since the browser then
 * indexes its locales. It does so once for all threads, so a worker can, while the app starts.
 */
function loadLocaleData() {
  const script = new Blob(['Intl.DateTimeFormat(); close();'], { type: 'text/javascript' });
  const url = URL.createObjectURL(script);
  // oxlint-disable-next-line no-new -- It ends itself, and has nothing to report.
  new Worker(url);
  URL.revokeObjectURL(url);
}
