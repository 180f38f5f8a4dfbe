import { Asset } from 'expo-asset';

/** Returns a file URI. An asset that Metro serves, or that is an Android resource, is copied first. */
export async function resolveSoundUri(source: number | string): Promise<string> {
  if (typeof source === 'string') {
    return source;
  }
  const asset = await Asset.fromModule(source).downloadAsync();
  return asset.localUri ?? asset.uri;
}
