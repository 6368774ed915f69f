import { SHAPES, type WeaponShape } from './weapon-shapes';

const GUN_SHAPES: Record<string, WeaponShape> = {
  Classic: SHAPES.compactPistol,
  Shorty: SHAPES.sawnOff,
  Frenzy: SHAPES.machinePistol,
  Ghost: SHAPES.pistol,
  Sheriff: SHAPES.revolver,
  Stinger: SHAPES.compactSmg,
  Spectre: SHAPES.smg,
  Bucky: SHAPES.pumpShotgun,
  Judge: SHAPES.autoShotgun,
  Bulldog: SHAPES.bullpup,
  Guardian: SHAPES.marksmanRifle,
  Phantom: SHAPES.carbine,
  Vandal: SHAPES.rifle,
  Marshal: SHAPES.leverRifle,
  Outlaw: SHAPES.doubleRifle,
  Operator: SHAPES.sniper,
  Ares: SHAPES.lightMachineGun,
  Odin: SHAPES.machineGun,
};

const MELEE_SHAPES = [
  { namePattern: /karambit|claw/i, shape: SHAPES.karambit },
  { namePattern: /axe|wrath|fury|scythe/i, shape: SHAPES.axe },
  { namePattern: /sword|\bblade|onimaru|songsteel|waveform/i, shape: SHAPES.sword },
  { namePattern: /baton|\bbat\b|hammer|mace|scepter|cane\b|staff|wand/i, shape: SHAPES.baton },
];

export function selectShape(weaponName: string, skinName: string): WeaponShape {
  return (
    GUN_SHAPES[weaponName] ??
    MELEE_SHAPES.find(({ namePattern }) => namePattern.test(skinName))?.shape ??
    SHAPES.blade
  );
}
