export const organize = {};
