import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';

/** Keeps the screen on while the component is mounted. */
export function useWakeLock(): void {
  const { acquireWakeLock } = useServices();
  useEffect(() => acquireWakeLock(), [acquireWakeLock]);
}
