import { deriveId } from '../ids';
import { SKINS, type SkinRow } from './skin-table';
import { TIERS } from './tiers';
import { buildImageUrl, VIDEO_HOST, type WireSkin } from './wire-catalog';

const LIMITED_EDITION_ID = '3d190ff8-49c2-2ae5-f8b1-a3b782fb4b79';

export const STANDARD_THEME = { name: 'Standard', themeId: '5a629df4-4765-0214-bd40-fbb96542941f' };
export const RANDOM_THEME = { name: 'Random', themeId: '0d7a5bfb-4850-098e-1821-d989bbfd58a8' };

const WEAPONS = [
  { name: 'Odin', category: 'Heavy', assetDirectory: 'Guns/HvyMachineGuns/HMG' },
  { name: 'Ares', category: 'Heavy', assetDirectory: 'Guns/HvyMachineGuns/LMG' },
  { name: 'Vandal', category: 'Rifle', assetDirectory: 'Guns/Rifles/AK' },
  { name: 'Bulldog', category: 'Rifle', assetDirectory: 'Guns/Rifles/Burst' },
  { name: 'Phantom', category: 'Rifle', assetDirectory: 'Guns/Rifles/Carbine' },
  { name: 'Judge', category: 'Shotgun', assetDirectory: 'Guns/Shotguns/AutoShotgun' },
  { name: 'Bucky', category: 'Shotgun', assetDirectory: 'Guns/Shotguns/PumpShotgun' },
  { name: 'Frenzy', category: 'Sidearm', assetDirectory: 'Guns/Sidearms/AutoPistol' },
  { name: 'Classic', category: 'Sidearm', assetDirectory: 'Guns/Sidearms/BasePistol' },
  { name: 'Ghost', category: 'Sidearm', assetDirectory: 'Guns/Sidearms/Luger' },
  { name: 'Sheriff', category: 'Sidearm', assetDirectory: 'Guns/Sidearms/Revolver' },
  { name: 'Shorty', category: 'Sidearm', assetDirectory: 'Guns/Sidearms/Slim' },
  { name: 'Operator', category: 'Sniper', assetDirectory: 'Guns/SniperRifles/Boltsniper' },
  { name: 'Guardian', category: 'Rifle', assetDirectory: 'Guns/SniperRifles/DMR' },
  { name: 'Outlaw', category: 'Sniper', assetDirectory: 'Guns/SniperRifles/Doublesniper' },
  { name: 'Marshal', category: 'Sniper', assetDirectory: 'Guns/SniperRifles/Leversniper' },
  { name: 'Spectre', category: 'SMG', assetDirectory: 'Guns/SubMachineGuns/MP5' },
  { name: 'Stinger', category: 'SMG', assetDirectory: 'Guns/SubMachineGuns/Vector' },
  { name: 'Melee', category: 'Melee', assetDirectory: 'Melee' },
];
type Weapon = (typeof WEAPONS)[number];

function buildAssetPath({ assetDirectory }: Weapon, codeName: string): string {
  const weaponCodeName = assetDirectory.split('/').at(-1);
  return `ShooterGame/Content/Equippables/${assetDirectory}/${codeName}/${weaponCodeName}_${codeName}_PrimaryAsset`;
}

function buildVideoUrl(id: string, hasVideo: boolean): string | null {
  return hasVideo ? `https://${VIDEO_HOST}/x/videos/${id}_default_universal.mp4` : null;
}

function buildLevel(uuid: string, displayName: string, hasVideo: boolean) {
  return {
    uuid,
    displayName,
    levelItem: null,
    displayIcon: buildImageUrl('weaponskinlevels', uuid),
    streamedVideo: buildVideoUrl(uuid, hasVideo),
  };
}

function buildLevels(skin: SkinRow): WireSkin['levels'] {
  const upgrades = skin.upgrades.map((feature, index) => ({
    ...buildLevel(
      deriveId(skin.skinId, 'level', index + 2),
      `${skin.name} Level ${index + 2}`,
      skin.video,
    ),
    levelItem: feature === 'None' ? null : `EEquippableSkinLevelItem::${feature}`,
    displayIcon: null,
  }));
  return [buildLevel(skin.levelId, skin.name, skin.video), ...upgrades];
}

function buildChroma(
  skinId: string,
  displayName: string,
  { hasSwatch = false, hasVideo = false } = {},
) {
  const uuid = deriveId(skinId, 'chroma', displayName);
  return {
    uuid,
    displayName,
    displayIcon: null,
    fullRender: buildImageUrl('weaponskinchromas', uuid, 'fullrender'),
    swatch: hasSwatch ? buildImageUrl('weaponskinchromas', uuid, 'swatch') : null,
    streamedVideo: buildVideoUrl(uuid, hasVideo),
  };
}

function buildChromas({ skinId, name, upgrades, variants, video }: SkinRow) {
  const topLevelName = upgrades.length > 0 ? `${name} Level ${upgrades.length + 1}` : name;
  return [
    buildChroma(skinId, name, { hasSwatch: variants.length > 0 }),
    ...variants.map((variant, index) =>
      buildChroma(skinId, `${topLevelName}\r\n(Variant ${index + 1} ${variant})`, {
        hasSwatch: true,
        hasVideo: video,
      }),
    ),
  ];
}

function buildSkin(skin: SkinRow, weapon: Weapon): WireSkin {
  return {
    uuid: skin.skinId,
    displayName: skin.name,
    themeUuid: skin.collection.themeId,
    contentTierUuid: TIERS[skin.tier].id,
    contentEditionUuid: ['limited', 'bundleOnly'].includes(skin.collection.availability)
      ? LIMITED_EDITION_ID
      : null,
    // The real catalog has a null icon for some skins, which clients replace with level 1's.
    displayIcon: weapon.name === 'Guardian' ? null : buildImageUrl('weaponskins', skin.skinId),
    wallpaper: null,
    assetPath: buildAssetPath(weapon, skin.collection.codeName),
    chromas: buildChromas(skin),
    levels: buildLevels(skin),
  };
}

function buildUntieredSkin(
  displayName: string,
  theme: typeof STANDARD_THEME,
  weapon: Weapon,
): WireSkin {
  const uuid = deriveId('skin', theme.name, weapon.name);
  return {
    uuid,
    displayName,
    themeUuid: theme.themeId,
    contentTierUuid: null,
    contentEditionUuid: null,
    displayIcon: buildImageUrl('weaponskins', uuid),
    wallpaper: null,
    assetPath: buildAssetPath(weapon, theme.name),
    chromas: [buildChroma(uuid, weapon.name)],
    levels: [buildLevel(deriveId(uuid, 'level', 1), weapon.name, false)],
  };
}

export function buildWeapons() {
  return WEAPONS.map((weapon) => {
    const standardSkin = buildUntieredSkin(`Standard ${weapon.name}`, STANDARD_THEME, weapon);
    return {
      uuid: deriveId('weapon', weapon.name),
      displayName: weapon.name,
      category: `EEquippableCategory::${weapon.category}`,
      defaultSkinUuid: standardSkin.uuid,
      shopData: null,
      skins: [
        ...SKINS.filter((skin) => skin.weapon === weapon.name).map((skin) =>
          buildSkin(skin, weapon),
        ),
        standardSkin,
        buildUntieredSkin('Random Favorite Skin', RANDOM_THEME, weapon),
      ],
    };
  });
}
