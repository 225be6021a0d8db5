import {
  addEventListener,
  configure,
  type NetInfoState,
  refresh,
} from '@react-native-community/netinfo';

import type { NetworkPort, WifiAddress } from '../../core/ports';
import { guarded } from './nativeErrors';

const UNASSIGNED = '0.0.0.0';
const NARROW_NETMASK = '255.255.255.0';

function wifiOf(state: NetInfoState): WifiAddress | null {
  if (state.type !== 'wifi' || !state.isConnected) return null;
  const { ipAddress, subnet } = state.details;
  // The socket library takes a missing or unassigned address to mean every interface.
  if (!ipAddress || ipAddress === UNASSIGNED) return null;
  return { ip: ipAddress, netmask: subnet && subnet !== UNASSIGNED ? subnet : NARROW_NETMASK };
}

export function createNetwork(): NetworkPort {
  // Left to itself, netinfo polls a Google host from its first use on.
  configure({ reachabilityShouldRun: () => false });
  return {
    wifi: guarded(async () => wifiOf(await refresh())),
    onChange(listener) {
      let reported: string | undefined;
      // netinfo also reports signal strength, and repeats itself after each refresh.
      return addEventListener((state) => {
        const wifi = wifiOf(state);
        const current = JSON.stringify(wifi);
        if (current === reported) return;
        reported = current;
        listener(wifi);
      });
    },
  };
}
