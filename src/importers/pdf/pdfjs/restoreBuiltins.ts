const { parse, stringify } = JSON;
const { push } = Array.prototype;

/**
 * Undoes three of the polyfills that pdf.js installs as it loads. They cover cases that it never
 * meets, and their JavaScript versions would slow the whole app until its next launch.
 */
export function restoreBuiltins(): void {
  Object.assign(JSON, { parse, stringify });
  Object.assign(Array.prototype, { push });
}
