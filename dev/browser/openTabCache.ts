import { nanoid } from '@reduxjs/toolkit';

/** Tabs share Cache Storage, so each tab names a cache of its own for each `storeName`. */
export function openTabCache(storeName: string): Promise<Cache> {
  const key = `${storeName}:cacheName`;
  const cacheName = sessionStorage.getItem(key) ?? nanoid();
  sessionStorage.setItem(key, cacheName);
  return caches.open(cacheName);
}
