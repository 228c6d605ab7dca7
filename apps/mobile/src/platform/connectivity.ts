import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo probes a Google address. Only our own server's answer matters.
configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains, loses or changes its network. */
export function onNetworkChange(listener: () => void): () => void {
  return addEventListener(listener);
}
