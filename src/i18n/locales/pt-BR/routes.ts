export const routesTexts = {};
