/** A token identifies one device, so it moves from any earlier session to the current one. */
export async function savePushToken({ dataSource, session }, pushToken) {
  await dataSource.transaction(async (manager) => {
    await manager.update("session", { userId: session.userId, pushToken }, { pushToken: null });
    await manager.update("session", { tokenHash: session.tokenHash }, { pushToken });
  });
}
