import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { TILE_ASSETS } from '../assets/generated/mapTiles';
import { usePlatform } from '../context/PlatformContext';
import { useSettings } from '../context/SettingsContext';
import { loadMapView, OPEN_SEA_TILE } from '../domain/map/loadMapView';
import { renderMapPage } from '../domain/map/renderMapPage';
import { translateCityNames } from '../domain/map/translateCityNames';

/** A query for the HTML of a map around the coordinates. It waits until `size` has a width. */
export function useMapPage({ lat, lng }, size) {
  const { assets } = usePlatform();
  const { unit } = useSettings();
  const { language } = useTranslation().i18n;

  async function readTile(key) {
    const requireAsset = TILE_ASSETS[key];
    return requireAsset ? JSON.parse(await assets.readText(requireAsset())) : OPEN_SEA_TILE;
  }

  return useQuery({
    queryKey: ['mapPage', lat, lng, size, unit, language],
    async queryFn() {
      const view = await loadMapView({ lat, lng }, size, readTile);
      return renderMapPage(translateCityNames(view, language), unit);
    },
    enabled: size.width > 0,
  });
}
