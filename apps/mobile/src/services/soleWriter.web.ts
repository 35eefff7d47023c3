export function becomeSoleWriter(name: string, onLost: () => void): void {
  // Browsers offer locks only on HTTPS and localhost.
  navigator.locks?.request(name, { steal: true }, () => new Promise(() => undefined)).catch(onLost);
}
