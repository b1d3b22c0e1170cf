export const defectScreens = {};
