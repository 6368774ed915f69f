import { deriveId } from '../ids';
import { buildImageUrl } from './wire-catalog';

const TYPE_LABELS = { buddy: 'Buddy', card: 'Card', spray: 'Spray', title: 'Title', flex: 'Flex' };
export type AccessoryType = keyof typeof TYPE_LABELS;
export const ACCESSORY_TYPES = Object.keys(TYPE_LABELS) as AccessoryType[];

export const CREDIT_THEMES = ['Kingdom', 'Songsteel', 'Velocity', 'Wayfinder', 'Minima', 'Smite'];
/** Each theme has one accessory of each type. Unlike the skins, these are invented. */
const THEMES = [...CREDIT_THEMES, 'Kuronami', 'VCT LOCK//IN'];

/** Returns the id that stores and contracts use, which for a buddy is its level's id. */
export function getAccessoryId(type: AccessoryType, theme: string): string {
  return deriveId(type, theme);
}

function buildIdentity(type: AccessoryType, theme: string) {
  return { uuid: getAccessoryId(type, theme), displayName: `${theme} ${TYPE_LABELS[type]}` };
}

function buildItems(type: AccessoryType, imageKind: string, imageFields: string[]) {
  return THEMES.map((theme) => {
    const identity = buildIdentity(type, theme);
    const images: Record<string, string> = Object.fromEntries(
      imageFields.map((field) => [
        field,
        buildImageUrl(imageKind, identity.uuid, field.toLowerCase()),
      ]),
    );
    return { ...identity, ...images };
  });
}

export function buildAccessories() {
  return {
    buddies: buildItems('buddy', 'buddylevels', ['displayIcon']).map((level) => ({
      ...level,
      uuid: deriveId(level.uuid, 'parent'),
      // A real buddy level carries an internal name, so clients must show the parent's.
      levels: [{ ...level, charmLevel: 1, displayName: 'GunBuddy_Lv1' }],
    })),
    sprays: buildItems('spray', 'sprays', ['displayIcon', 'fullTransparentIcon']),
    playercards: buildItems('card', 'playercards', [
      'displayIcon',
      'smallArt',
      'wideArt',
      'largeArt',
    ]),
    playertitles: THEMES.map((theme) => ({ ...buildIdentity('title', theme), titleText: theme })),
    flex: buildItems('flex', 'flex', ['displayIcon']),
  };
}
