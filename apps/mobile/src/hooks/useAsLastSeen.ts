import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';

/** Reads a store, held still while the screen is covered, so that nothing is worked out or drawn again unseen. */
export function useAsLastSeen<State, Value>(store: StoreApi<State>, select: (state: State) => Value): Value {
  const navigation = useNavigation();
  const held = useMemo(() => {
    let seen = store.getState();
    return {
      getInitialState: store.getInitialState,
      getState() {
        if (navigation.isFocused()) seen = store.getState();
        return seen;
      },
      subscribe(listener: (state: State, previous: State) => void) {
        const catchUp = () => listener(store.getState(), seen);
        const stops = [store.subscribe(listener), navigation.addListener('focus', catchUp)];
        return () => stops.forEach((stop) => stop());
      },
    };
  }, [store, navigation]);
  return useStore(held, select);
}
