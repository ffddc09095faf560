/** Sign-in password of the fake device "Lobby wall". */
export const LOBBY_WALL_PASSWORD = 'lobby1234';

/** Wi-Fi password in the hotspot code of every fake device. */
export const HOTSPOT_PASSWORD = 'dotcast-hotspot';
