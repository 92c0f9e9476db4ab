import { DARK_SCENE, LIGHT_SCENE } from '@/theme/scenePalette';
import { useAppTheme } from '@/theme/themes';

export function useSceneColors(): typeof LIGHT_SCENE {
  return useAppTheme().dark ? DARK_SCENE : LIGHT_SCENE;
}
