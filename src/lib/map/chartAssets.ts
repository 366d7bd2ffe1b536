import tileArchive from '@assets/chart/chart.pmtiles';
import italicGlyphs from '@assets/chart/glyphs/NotoSans-Italic/0-255.pbf';
import regularGlyphs from '@assets/chart/glyphs/NotoSans-Regular/0-255.pbf';
import { MAP_FONTS, type ChartAssetUrls } from '@ui/map/chartStyle';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

const GLYPH_ASSETS = { [MAP_FONTS.regular]: regularGlyphs, [MAP_FONTS.italic]: italicGlyphs };

let extraction: Promise<ChartAssetUrls> | undefined;

/** Returns a `file://` URI. MapLibre crashes on Android when it reads an archive in the APK. */
async function extractAsset(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no local URI`);
  return localUri;
}

async function extractChartAssets(): Promise<ChartAssetUrls> {
  const glyphsDirectory = new Directory(Paths.cache, 'glyphs');
  for (const [fontName, moduleId] of Object.entries(GLYPH_ASSETS)) {
    const fontDirectory = new Directory(glyphsDirectory, fontName);
    fontDirectory.create({ intermediates: true, idempotent: true });
    const source = new File(await extractAsset(moduleId));
    await source.copy(new File(fontDirectory, '0-255.pbf'), { overwrite: true });
  }
  return {
    tilesUrl: `pmtiles://${await extractAsset(tileArchive)}`,
    glyphsUrl: `${glyphsDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`,
  };
}

/** Extracts the bundled chart once per launch, because the system can clear the cache directory. */
export function loadChartAssets(): Promise<ChartAssetUrls> {
  extraction ??= extractChartAssets().catch((error) => {
    extraction = undefined;
    throw error;
  });
  return extraction;
}
