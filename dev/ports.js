export const API_PORT = Number(process.env.API_PORT || 4000);
export const APP_PORT = Number(process.env.APP_PORT || 8081);
