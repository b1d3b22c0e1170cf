export const runScreens = {};
