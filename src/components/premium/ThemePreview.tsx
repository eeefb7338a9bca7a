import { View } from 'react-native';
import type { ThemeId } from '../../lib/settings/settings';
import { IslandPortrait } from '../art/IslandPortrait';
import { SkyBackdrop } from './SkyBackdrop';

interface Props {
  themeId: ThemeId;
  islandWidth: number;
}

/** The sky and the island of `themeId`, for a parent that centres and clips its content. */
export function ThemePreview({ themeId, islandWidth }: Props) {
  return (
    <>
      <SkyBackdrop themeId={themeId} />
      <View>
        <IslandPortrait themeId={themeId} width={islandWidth} />
      </View>
    </>
  );
}
