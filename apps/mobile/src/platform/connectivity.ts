import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo probes a Google address. Only our own server's answer matters.
configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains, loses or changes its network. */
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
