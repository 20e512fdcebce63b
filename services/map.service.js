import { useQuery } from '@tanstack/react-query';
import { TILE_ASSETS } from '../assets/generated/mapTiles';
import { usePlatform } from '../context/PlatformContext';
import { useSettings } from '../context/SettingsContext';
import { loadMapView, OPEN_SEA_TILE } from '../domain/map/loadMapView';
import { renderMapPage } from '../domain/map/renderMapPage';

/** A query for the HTML of a map around the coordinates. It waits until `size` has a width. */
export function useMapPage({ lat, lng }, size) {
  const { assets } = usePlatform();
  const { unit } = useSettings();

  async function readTile(key) {
    const requireAsset = TILE_ASSETS[key];
    return requireAsset ? JSON.parse(await assets.readText(requireAsset())) : OPEN_SEA_TILE;
  }

  return useQuery({
    queryKey: ['mapPage', lat, lng, size, unit],
    queryFn: async () => renderMapPage(await loadMapView({ lat, lng }, size, readTile), unit),
    enabled: size.width > 0,
  });
}
