import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { fonts } from '../../src/styles/tokens';

async function loadFont(family: string): Promise<void> {
  const url = new URL(`../../src/assets/fonts/${family}.ttf`, import.meta.url);
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

async function startPreview(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl }),
    ...Object.values(fonts).map(loadFont),
  ]);
  // Skia reads global.CanvasKit at module evaluation, so the app is imported afterwards.
  const { renderPreview } = await import('./renderPreview');
  await renderPreview();
}

startPreview().catch(error => {
  document.body.textContent = String(error);
  throw error;
});
