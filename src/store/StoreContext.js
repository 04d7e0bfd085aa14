import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);
export const ServicesContext = createContext(null);

/** The store itself, for reads and subscriptions outside React rendering. */
export function useAppStoreApi() {
  return useContext(StoreContext);
}

export function useAppStore(selector) {
  return useStore(useAppStoreApi(), selector);
}

export function useServices() {
  return useContext(ServicesContext);
}
