import { configure, NetInfoStateType, refresh } from '@react-native-community/netinfo';
import type { Network } from '../appServices';

export function createNetwork(): Network {
  // By default NetInfo polls a Google server on iOS. Without the poll, `isInternetReachable` is
  // always false there, so only `type` is meaningful.
  configure({ reachabilityShouldRun: () => false });

  return {
    async isOffline() {
      const { type } = await refresh();
      return type === NetInfoStateType.none;
    },
  };
}
