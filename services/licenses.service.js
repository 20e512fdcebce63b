import { useQuery } from '@tanstack/react-query';
import licensesAsset from '../assets/generated/licenses.txt';
import { usePlatform } from '../context/PlatformContext';

/** Returns `{ name, license, text }` for each open-source package, or undefined while loading. */
export function useLicenses() {
  const { assets } = usePlatform();
  const { data } = useQuery({
    queryKey: ['licenses'],
    queryFn: async () => JSON.parse(await assets.readText(licensesAsset)),
    throwOnError: true,
  });
  return data;
}
