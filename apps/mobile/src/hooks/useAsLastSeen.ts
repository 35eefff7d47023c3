import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** The value, held still while its screen is covered, so that nothing is worked out or drawn again unseen. */
export function useAsLastSeen<Value>(value: Value): Value {
  const isInView = useIsFocused();
  const [seen, setSeen] = useState(value);
  if (isInView && seen !== value) setSeen(value);
  return isInView ? value : seen;
}
