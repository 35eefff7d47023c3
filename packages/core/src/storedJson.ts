/** A value from the device's store. Undefined when it is absent or damaged, so that it cannot block a launch. */
export function parseStored<Value>(
  text: string | undefined,
  isWhole: (value: Partial<Value>) => unknown,
): Value | undefined {
  try {
    const value = JSON.parse(text ?? '') as Value;
    return isWhole(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
