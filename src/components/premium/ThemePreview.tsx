import { memo } from 'react';
import { View } from 'react-native';
import type { Box } from '../../lib/art/paths';
import type { ThemeId } from '../../lib/settings/settings';
import { SvgDrawing } from '../art/SvgDrawing';
import { SkyBackdrop } from './SkyBackdrop';
import { createThemeIslet } from './themeIslet';

const VIEW_BOX: Box = { x: -80, y: -100, width: 160, height: 160 };

interface Props {
  themeId: ThemeId;
  size: number;
}

/** The sky and an islet of `themeId`, for a parent that centres and clips its content. */
export const ThemePreview = memo(function ThemePreviewView({
  themeId,
  size,
}: Props) {
  return (
    <>
      <SkyBackdrop themeId={themeId} />
      <View>
        <SvgDrawing
          drawing={createThemeIslet(themeId)}
          viewBox={VIEW_BOX}
          width={size}
        />
      </View>
    </>
  );
});
