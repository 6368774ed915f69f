import { parseVariantName, type WireCatalog } from '../catalog/wire-catalog';
import { CURRENCY_IDS } from '../ids';
import { drawBuddy, drawCard, drawCurrency, drawFlex, drawSpray } from './draw-item';
import { drawBundle, drawSwatch, drawWeapon } from './draw-weapon';
import { derivePalette, getCollectionPalette, getVariantPalette, type Palette } from './palettes';
import { selectShape } from './select-shape';
import { SHAPES } from './weapon-shapes';

const RADIANITE_COLOR = '#3fb8a6';
const COIN_COLOR = '#b9975b';

type DrawImage = (fileName: string) => string;

/** "Kuronami Buddy" takes the palette of the Kuronami collection. */
function getAccessoryPalette(name: string): Palette {
  return getCollectionPalette(name.replace(/ \S+$/, ''));
}

/** Maps each catalog id to the function that draws its images. */
export function indexDrawings(catalog: WireCatalog): Map<string, DrawImage> {
  const drawings = new Map<string, DrawImage>();
  const addDrawing = (items: { uuid: string }[], drawImage: DrawImage) => {
    for (const { uuid } of items) drawings.set(uuid, drawImage);
  };

  const themeNames = new Map(catalog.themes.map((theme) => [theme.uuid, theme.displayName]));
  const skins = catalog.weapons.flatMap((weapon) =>
    weapon.skins.map((skin) => ({
      skin,
      shape: selectShape(weapon.displayName, skin.displayName),
      collectionName: themeNames.get(skin.themeUuid) ?? skin.themeUuid,
    })),
  );

  for (const { skin, shape, collectionName } of skins) {
    const basePalette = getCollectionPalette(collectionName);
    addDrawing([skin, ...skin.levels], () => drawWeapon(shape, basePalette));
    for (const [index, chroma] of skin.chromas.entries()) {
      addDrawing([chroma], (fileName) => {
        const palette =
          index === 0
            ? basePalette
            : getVariantPalette(parseVariantName(chroma.displayName), basePalette);
        return fileName === 'swatch.png' ? drawSwatch(palette) : drawWeapon(shape, palette);
      });
    }
  }

  for (const bundle of catalog.bundles) {
    addDrawing([bundle], () => {
      const firstSkin = skins.find(({ collectionName }) => collectionName === bundle.displayName);
      return drawBundle(firstSkin?.shape ?? SHAPES.rifle, getCollectionPalette(bundle.displayName));
    });
  }
  for (const buddy of catalog.buddies) {
    addDrawing([buddy, ...buddy.levels], () => drawBuddy(getAccessoryPalette(buddy.displayName)));
  }
  for (const spray of catalog.sprays) {
    addDrawing([spray], () => drawSpray(getAccessoryPalette(spray.displayName)));
  }
  for (const card of catalog.playercards) {
    addDrawing([card], () => drawCard(getAccessoryPalette(card.displayName)));
  }
  for (const flex of catalog.flex) {
    addDrawing([flex], () => drawFlex(getAccessoryPalette(flex.displayName)));
  }
  for (const item of [...catalog.currencies, ...catalog.contenttiers]) {
    const color = item.uuid === CURRENCY_IDS.upgrade ? RADIANITE_COLOR : COIN_COLOR;
    addDrawing([item], () => drawCurrency(derivePalette(color)));
  }
  return drawings;
}
