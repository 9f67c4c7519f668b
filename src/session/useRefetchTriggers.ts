import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Refetches stale queries when the network returns and when the app comes to the foreground. */
export function useRefetchTriggers(apiUrl: string): void {
  // configure() drops every NetInfo listener, so it must run before any other component subscribes.
  useEffect(() => {
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.ok,
    });
    return NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  }, [apiUrl]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}
