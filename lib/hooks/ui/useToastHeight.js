import { create as createStoreHook } from 'zustand';

const useToastStore = createStoreHook(() => ({ height: 0 }));

export function setToastHeight(height) {
  useToastStore.setState({ height });
}

/** The height of the visible toast, or 0. */
export function useToastHeight() {
  return useToastStore(({ height }) => height);
}
