export const alertPrefsKey = (siteId: string) => ['alertPrefs', siteId];
