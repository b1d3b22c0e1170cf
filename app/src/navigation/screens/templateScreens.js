export const templateScreens = {};
