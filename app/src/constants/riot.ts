/** The only origin that receives the player's Riot cookies. */
export const RIOT_AUTH_ORIGIN = 'https://auth.riotgames.com';
