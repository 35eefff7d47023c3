import NetInfo from '@react-native-community/netinfo';

// Its default probe asks a Google address, which most of our learners cannot reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(onChange: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
