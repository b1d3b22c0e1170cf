import SyncStatus from "../../pages/Sync/SyncStatus";

export const syncScreens = { SyncStatus };
