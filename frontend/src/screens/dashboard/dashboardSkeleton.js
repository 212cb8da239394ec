export const DASHBOARD_SKELETON = { blockHeights: [216, 72, 68], rowCount: 3 };
