export const serverToolsFeature = { reducers: {} };
